import type { ReactNode } from 'react';

import { SPACING } from '@/constants/tokens';

import { Column, Row } from './Layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column gap="md" style={{ marginTop: SPACING.xs }}>
      <Row isSpread>
        <Text variant="label" color="textMuted" role="heading">
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}
