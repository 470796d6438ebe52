import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

export interface FieldProps {
  label: string;
  /** Shown opposite the label: a character count, or the value that the field has parsed. */
  hint?: string;
  /** For a field that is too narrow for its label and hint to share a line. */
  isHintBelow?: boolean;
  error?: string;
}

/** Puts a label above a control and its error below it. */
export function Field({
  label,
  hint,
  isHintBelow,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error);
  const hintText = !!hint && (
    <Text variant="caption" color="textMuted" numberOfLines={1}>
      {hint}
    </Text>
  );
  return (
    <Column gap="sm">
      <Row isSpread>
        <Text variant="captionStrong" color="textSecondary">
          {label}
        </Text>
        {!isHintBelow && hintText}
      </Row>
      {children}
      {isHintBelow && hintText}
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
