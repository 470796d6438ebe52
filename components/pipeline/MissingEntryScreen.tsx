import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { Column } from '@/components/ui/Layout';
import { MessageCard } from '@/components/ui/MessageCard';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { RowCardSkeleton, RowSkeleton, Skeleton } from '@/components/ui/Skeleton';
import { navigateBack } from '@/src/hooks/navigation';
import { usePipelineQuery } from '@/src/hooks/use-pipeline';

function EntrySkeleton(): ReactNode {
  return (
    <Column gap="lg">
      <RowSkeleton />
      <Skeleton height={50} />
      <Skeleton height={88} />
      <RowCardSkeleton rowCount={2} />
    </Column>
  );
}

/** Shown while the pipeline loads, or when it has no entry for the requested brand. */
export function MissingEntryScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePipelineQuery();
  return (
    <FallbackScreen>
      {query.data ? (
        <MessageCard
          icon="layers-outline"
          tint="slate"
          title={t('pipeline.missingTitle')}
          message={t('pipeline.missingMessage')}
        >
          <Button label={t('common.goBack')} onPress={navigateBack} />
        </MessageCard>
      ) : (
        <QueryFallback query={query} skeleton={<EntrySkeleton />} />
      )}
    </FallbackScreen>
  );
}
