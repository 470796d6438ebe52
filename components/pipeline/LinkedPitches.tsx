import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PitchRow } from '@/components/pitch/PitchRow';
import { RowCard } from '@/components/ui/Card';
import { Chevron, ListRow } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { RowCardSkeleton } from '@/components/ui/Skeleton';
import { IconTile } from '@/components/ui/Tile';
import type { PipelineEntry } from '@/src/api/types';
import { useComposerLauncher } from '@/src/hooks/use-drafts';
import { usePitches } from '@/src/hooks/use-pitches';

export function LinkedPitches({ entry }: { entry: PipelineEntry }): ReactNode {
  const { t } = useTranslation();
  const { pitches, query } = usePitches(entry.brand.id);
  const { composeForBrand } = useComposerLauncher();
  if (!pitches)
    return <QueryFallback isCompact query={query} skeleton={<RowCardSkeleton rowCount={1} />} />;
  return (
    <RowCard>
      {pitches.map((pitch) => (
        <PitchRow
          key={pitch.id}
          pitch={pitch}
          isBrandHidden
          isSent={pitch.id === entry.sentPitchId}
        />
      ))}
      {query.hasNextPage && (
        <ListRow title={t('common.loadMore')} titleColor="primary" onPress={query.fetchNextPage} />
      )}
      {pitches.length === 0 && (
        <ListRow
          leading={<IconTile icon="paper-plane-outline" tint="blue" />}
          title={t('brands.writePitch')}
          subtitle={t('pitch.noPitchesTitle')}
          trailing={<Chevron />}
          onPress={() => composeForBrand(entry.brand)}
        />
      )}
    </RowCard>
  );
}
