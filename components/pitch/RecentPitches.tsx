import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { usePitches } from '@/src/hooks/use-pitches';

import { PitchRow } from './PitchRow';

const MAX_ROW_COUNT = 4;

/** Lists the newest pitches other than `openPitchId`. */
export function RecentPitches({ openPitchId }: { openPitchId?: string }): ReactNode {
  const { t } = useTranslation();
  const pitches = usePitches(null).pitches?.filter(({ id }) => id !== openPitchId) ?? [];
  if (pitches.length === 0) return null;
  return (
    <Section
      title={t('pitch.recent')}
      action={
        pitches.length > MAX_ROW_COUNT && (
          <TextButton label={t('pitch.seeAll')} onPress={() => router.navigate('/pitches')} />
        )
      }
    >
      <RowCard>
        {pitches.slice(0, MAX_ROW_COUNT).map((pitch) => (
          <PitchRow key={pitch.id} pitch={pitch} />
        ))}
      </RowCard>
    </Section>
  );
}
