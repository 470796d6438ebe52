import { type ReactNode, type Ref, useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { Input } from '@/components/ui/Input';
import { Row } from '@/components/ui/Layout';
import { CARD_PADDING } from '@/constants/tokens';
import type { Pitch, PitchUpdate } from '@/src/api/types';
import { useAutosave } from '@/src/hooks/use-autosave';
import { useEditPitch } from '@/src/hooks/use-pitches';
import { MAX_LENGTHS } from '@/src/lib/domain';

import { DraftWarnings } from './DraftWarnings';
import { EmailLine } from './EmailLine';

interface EmailTextProps {
  pitch: Pitch;
  /** Receives the current text, so that the parent need not render on each keystroke. */
  valueRef: Ref<PitchUpdate>;
}

/** The editable subject and body, which save themselves. */
export function EmailText({ pitch, valueRef }: EmailTextProps): ReactNode {
  const { t } = useTranslation();
  const { value, changeValue, finishEditing } = useAutosave<PitchUpdate>(
    pitch,
    useEditPitch(pitch),
  );
  const { subject, body } = value;
  useImperativeHandle(valueRef, () => value, [value]);

  return (
    <>
      <EmailLine label={t('pitch.subject')}>
        <Input
          multiline
          aria-label={t('pitch.subject')}
          value={subject}
          onChangeText={(text) => changeValue({ subject: text.replace(/[\r\n]+/g, ' '), body })}
          onBlur={finishEditing}
          maxCodePoints={MAX_LENGTHS.subject}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          style={styles.subject}
        />
      </EmailLine>
      <Divider bold />
      <Row style={styles.body}>
        <Input
          multiline
          aria-label={t('pitch.body')}
          value={body}
          onChangeText={(text) => changeValue({ subject, body: text })}
          onBlur={finishEditing}
          maxCodePoints={MAX_LENGTHS.body}
        />
      </Row>
      <Divider bold />
      <DraftWarnings text={value} />
    </>
  );
}

const styles = StyleSheet.create({
  subject: { fontWeight: '600' },
  body: { paddingHorizontal: CARD_PADDING },
});
