import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { CARD_PADDING, SPACING } from '@/constants/tokens';
import type { PitchUpdate } from '@/src/api/types';
import { useProfile } from '@/src/hooks/use-profile';
import { validateDraft } from '@/src/lib/draft-validation';
import { countWords } from '@/src/lib/text';

/** Advice only: a warning never blocks sending. */
export function DraftWarnings({ text }: { text: PitchUpdate }): ReactNode {
  const { t } = useTranslation();
  const { data: profile } = useProfile();
  const deferredText = useDeferredValue(text);
  const warnings = useMemo(
    () => profile && validateDraft(deferredText, profile),
    [deferredText, profile],
  );
  return (
    <Row
      style={{
        paddingHorizontal: CARD_PADDING,
        paddingVertical: SPACING.md,
        alignItems: 'flex-start',
      }}
    >
      <Column gap="sm" isFlexible aria-live="polite">
        {warnings?.length === 0 && (
          <Row>
            <Icon name="checkmark-circle" size={16} color="success" />
            <Text variant="captionStrong" color="success">
              {t('pitch.warnings.none')}
            </Text>
          </Row>
        )}
        {warnings?.map((warning, index) => (
          <Row key={index}>
            <Icon name="warning" size={16} color="warning" />
            <Text variant="captionStrong" color="warning">
              {t(`pitch.warnings.${warning.kind}`, { text: warning.text })}
            </Text>
          </Row>
        ))}
      </Column>
      <Text variant="caption" color="textMuted">
        {t('pitch.wordCount', { count: countWords(text.body) })}
      </Text>
    </Row>
  );
}
