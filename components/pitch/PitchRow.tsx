import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandTile } from '@/components/brands/BrandTile';
import { Chevron, ListRow } from '@/components/ui/ListRow';
import { IconTile } from '@/components/ui/Tile';
import type { Pitch } from '@/src/api/types';
import { useComposerLauncher } from '@/src/hooks/use-drafts';
import { formatDay } from '@/src/lib/date-formatting';

interface PitchRowProps {
  pitch: Pitch;
  /** Omits the brand, in a list that belongs to one brand. */
  isBrandHidden?: boolean;
  isSent?: boolean;
}

export const PitchRow = memo(function PitchRow(props: PitchRowProps): ReactNode {
  const { pitch, isBrandHidden, isSent } = props;
  const { t } = useTranslation();
  const { openPitch } = useComposerLauncher();
  const details = [
    !isBrandHidden && pitch.brand.name,
    pitch.followUpToPitchId ? t('pitch.followUp') : t(`pitch.tones.${pitch.tone}`),
    formatDay(pitch.createdAt),
    isSent && t('pitch.sent'),
  ];
  return (
    <ListRow
      leading={
        isBrandHidden ? (
          <IconTile icon="mail-outline" tint="blue" />
        ) : (
          <BrandTile brand={pitch.brand} size={36} />
        )
      }
      title={pitch.subject || t('pitch.noSubject')}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<Chevron />}
      onPress={() => openPitch(pitch)}
    />
  );
});
