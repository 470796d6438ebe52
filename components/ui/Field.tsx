import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Shown opposite the label: a character count, or the value that the field has parsed. */
  hint?: string;
  error?: string;
}

/** Puts a label above a control and its error below it. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      <Row isSpread>
        <Text variant="captionStrong" color="textSecondary">
          {label}
        </Text>
        {!!hint && (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {hint}
          </Text>
        )}
      </Row>
      {children}
      {!!error && (
        <Row role="alert" accessible>
          <Icon name="alert-circle" size={16} color="danger" />
          <Text variant="caption" color="danger">
            {error}
          </Text>
        </Row>
      )}
    </Column>
  );
}
