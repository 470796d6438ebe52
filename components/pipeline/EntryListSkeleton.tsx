import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { RowSkeleton, Skeleton } from '@/components/ui/Skeleton';

export function EntryListSkeleton(): ReactNode {
  return (
    <Column gap="md">
      {Array.from({ length: 4 }, (_, index) => (
        <Card key={index}>
          <RowSkeleton />
          <Skeleton width="75%" />
        </Card>
      ))}
    </Column>
  );
}
