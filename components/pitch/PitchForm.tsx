import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandTile } from '@/components/brands/BrandTile';
import { OfflineBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { TitleHeader } from '@/components/ui/Headers';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { openBrandPicker } from '@/src/hooks/navigation';
import { useIsOnline } from '@/src/hooks/use-connection';
import { type DraftSettings, useDraftField, useUpdateDraft } from '@/src/hooks/use-drafts';
import type { Generation } from '@/src/hooks/use-generation';
import { usePitches } from '@/src/hooks/use-pitches';
import { formatDay } from '@/src/lib/date-formatting';
import { MAX_LENGTHS, TONES } from '@/src/lib/domain';
import { countCodePoints } from '@/src/lib/text';

import { GenerationErrorBanner } from './GenerationErrorBanner';
import { PitchRow } from './PitchRow';
import { ProfileSummaryCard } from './ProfileSummaryCard';
import { QuotaPill } from './QuotaPill';
import { RecentPitches } from './RecentPitches';

function DraftBrandCard({ draft }: { draft: DraftSettings }): ReactNode {
  const { t } = useTranslation();
  const { brand, spark, followUpToPitchId } = draft;
  const { pitches } = usePitches(brand.id);
  const originalPitch = pitches?.find(({ id }) => id === followUpToPitchId);
  // Returning to it costs no generation.
  const latestPitch = pitches?.find((pitch) => pitch.followUpToPitchId === followUpToPitchId);

  function getSubtitle(): string {
    if (originalPitch) return t('pitch.followingUpOn', { subject: originalPitch.subject });
    if (spark) return `${formatDay(spark.eventDate)} · ${spark.headline}`;
    return t(`common.categories.${brand.category}`);
  }

  return (
    <RowCard>
      <ListRow
        leading={<BrandTile brand={brand} />}
        title={brand.name}
        subtitle={getSubtitle()}
        subtitleLineCount={1}
        trailing={
          <TextButton
            label={t('pitch.change')}
            accessibilityLabel={t('pitch.changeBrand')}
            onPress={openBrandPicker}
          />
        }
      />
      {latestPitch && <PitchRow pitch={latestPitch} isBrandHidden />}
    </RowCard>
  );
}

function AngleField({ draft }: { draft: DraftSettings }): ReactNode {
  const { t } = useTranslation();
  const brandId = draft.brand.id;
  const angle = useDraftField(brandId, 'angle') ?? '';
  const updateDraft = useUpdateDraft(brandId);
  return (
    <TextField
      multiline
      label={t('pitch.angle')}
      placeholder={
        draft.followUpToPitchId ? t('pitch.followUpAnglePlaceholder') : t('pitch.anglePlaceholder')
      }
      hint={`${countCodePoints(angle)}/${MAX_LENGTHS.angle}`}
      maxCodePoints={MAX_LENGTHS.angle}
      value={angle}
      onChangeText={(text) => updateDraft({ angle: text })}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
    />
  );
}

export function PitchForm({
  draft,
  generation,
}: {
  draft: DraftSettings;
  generation: Generation;
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const updateDraft = useUpdateDraft(draft.brand.id);
  const title = draft.followUpToPitchId ? t('pitch.followUp') : t('pitch.title');
  return (
    <Screen
      isTab
      header={<TitleHeader label={t('pitch.label')} title={title} trailing={<QuotaPill />} />}
      footer={
        <>
          <GenerationErrorBanner error={generation.error} />
          <Button
            icon="sparkles"
            label={generation.isPending ? t('pitch.generating') : t('pitch.generate')}
            onPress={generation.generate}
            isLoading={generation.isPending}
            isDisabled={!isOnline}
          />
        </>
      }
    >
      <ScrollContent>
        <OfflineBanner title={t('common.needsConnection')} />
        <DraftBrandCard draft={draft} />
        <AngleField draft={draft} />
        <Field label={t('pitch.tone')}>
          <SegmentedControl
            label={t('pitch.tone')}
            values={TONES}
            selectedValue={draft.tone}
            getLabel={(tone) => t(`pitch.tones.${tone}`)}
            onChange={(tone) => updateDraft({ tone })}
          />
        </Field>
        <ProfileSummaryCard />
        <Text variant="caption" color="textMuted">
          {t('pitch.aiDisclosure')}
        </Text>
        <RecentPitches />
      </ScrollContent>
    </Screen>
  );
}
