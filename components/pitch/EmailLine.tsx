import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { CARD_PADDING } from '@/constants/tokens';

/** A labelled header line of the email card. */
export function EmailLine({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Row style={{ paddingHorizontal: CARD_PADDING }}>
      <Text variant="caption" color="textMuted" style={{ minWidth: 54, flexShrink: 0 }}>
        {label}
      </Text>
      {children}
    </Row>
  );
}
