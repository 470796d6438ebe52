import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { TitleHeader } from '@/components/ui/Headers';
import { Row } from '@/components/ui/Layout';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { Pitch, PitchUpdate } from '@/src/api/types';
import { openBrandPicker, openEntry } from '@/src/hooks/navigation';
import { useIsOnline } from '@/src/hooks/use-connection';
import { useUpdateDraft } from '@/src/hooks/use-drafts';
import type { Generation } from '@/src/hooks/use-generation';
import { usePitchDelivery } from '@/src/hooks/use-pitch-delivery';

import { EmailText } from './EmailText';
import { GenerationErrorBanner } from './GenerationErrorBanner';
import { QuotaPill } from './QuotaPill';
import { RecentPitches } from './RecentPitches';
import { RecipientLine } from './RecipientLine';

export function PitchEditor({
  pitch,
  generation,
}: {
  pitch: Pitch;
  generation: Generation;
}): ReactNode {
  const { t } = useTranslation();
  const { brand } = pitch;
  const isOnline = useIsOnline();
  const updateDraft = useUpdateDraft(brand.id);
  const delivery = usePitchDelivery(pitch);
  const recipientRef = useRef('');
  const textRef = useRef<PitchUpdate>(pitch);
  const title = pitch.followUpToPitchId ? t('pitch.followUpEditorTitle') : t('pitch.editorTitle');

  const footer = (
    <Row gap="md" style={{ alignItems: 'stretch' }}>
      {delivery.status === 'unsent' && (
        <Button
          isFlexible
          variant="secondary"
          label={delivery.markLabel}
          onPress={delivery.markAsSent}
        />
      )}
      {delivery.status === 'sent' && (
        <Button
          isFlexible
          variant="secondary"
          label={t('pitch.viewInPipeline')}
          onPress={() => openEntry(brand.id)}
        />
      )}
      <Button
        isFlexible
        icon="mail"
        label={t('pitch.openMailApp')}
        onPress={() => delivery.openMailApp(recipientRef.current, textRef.current)}
      />
    </Row>
  );

  return (
    <Screen
      isTab
      header={<TitleHeader label={brand.name} title={title} trailing={<QuotaPill />} />}
      footer={footer}
    >
      <ScrollContent>
        <Row gap="xl">
          <Text variant="caption" color="textMuted" numberOfLines={1} style={{ flexGrow: 1 }}>
            {[t(`pitch.tones.${pitch.tone}`), pitch.angle].filter(Boolean).join(' · ')}
          </Text>
          <TextButton
            label={t('pitch.change')}
            accessibilityLabel={t('pitch.changeSettings')}
            onPress={() => updateDraft({ pitchId: null })}
          />
          <TextButton label={t('pitch.new')} onPress={openBrandPicker} />
        </Row>
        <RowCard>
          <RecipientLine brandId={brand.id} valueRef={recipientRef} />
          <EmailText key={pitch.id} pitch={pitch} valueRef={textRef} />
        </RowCard>
        <OfflineBanner title={t('common.needsConnection')} />
        <GenerationErrorBanner error={generation.error} />
        <Row gap="md" isWrapping>
          <Button
            isFlexible
            variant="secondary"
            icon="refresh"
            label={t('pitch.regenerate')}
            onPress={generation.generate}
            isLoading={generation.isPending}
            isDisabled={!isOnline}
          />
          <Button
            isFlexible
            variant="secondary"
            icon="copy-outline"
            label={t('common.copy')}
            onPress={() => delivery.copyEmail(textRef.current)}
          />
        </Row>
        <RecentPitches openPitchId={pitch.id} />
      </ScrollContent>
    </Screen>
  );
}
