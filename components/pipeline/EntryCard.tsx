import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandTile } from '@/components/brands/BrandTile';
import { Card } from '@/components/ui/Card';
import { RowContent } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CARD_PADDING, RADII, SPACING } from '@/constants/tokens';
import type { PipelineEntry } from '@/src/api/types';
import { openEntry } from '@/src/hooks/navigation';
import { i18n } from '@/src/i18n';
import { countDaysAgo, formatDay } from '@/src/lib/date-formatting';
import { getStageDate } from '@/src/lib/follow-ups';
import { formatMoney } from '@/src/lib/number-formatting';
import { createStyles } from '@/src/theme/use-theme';

import { EntryMenu } from './EntryMenu';
import { StagePill } from './StagePill';
import { SyncStatus } from './SyncStatus';

function formatStageDate(entry: PipelineEntry): string {
  const stageDate = getStageDate(entry);
  const daysAgo = countDaysAgo(stageDate);
  if (daysAgo === 0) return i18n.t('common.today');
  return daysAgo === 1 ? i18n.t('common.yesterday') : formatDay(stageDate);
}

function EntryBadge({ entry }: { entry: PipelineEntry }): ReactNode {
  const { archiveReason, stage, dealValue, currency } = entry;
  if (archiveReason) return <StagePill entry={entry} />;
  if (stage !== 'won' || !dealValue || !currency) return null;
  return <Pill tint="green" label={formatMoney(dealValue, currency)} />;
}

/** `children` are actions, shown at the bottom of the card. */
export function EntryCard({
  entry,
  children,
}: {
  entry: PipelineEntry;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { brand } = entry;
  return (
    <Card style={styles.card} testID={`entry-${brand.name}`}>
      <Touchable
        onPress={() => openEntry(brand.id)}
        style={styles.content}
        pressedStyle={styles.pressed}
      >
        <RowContent
          leading={<BrandTile brand={brand} />}
          title={brand.name}
          badge={<EntryBadge entry={entry} />}
          subtitle={`${t(`common.stages.${entry.stage}`)} ${formatStageDate(entry)}`}
          trailing={<View style={styles.menuSpace} />}
        />
        {entry.note !== '' && (
          <Text variant="secondary" color="textSecondary" numberOfLines={2}>
            {entry.note}
          </Text>
        )}
        <SyncStatus brandId={brand.id} />
      </Touchable>
      {/* A sibling of the touchable area: screen readers cannot reach a nested button. */}
      <View style={styles.menu}>
        <EntryMenu entry={entry} />
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: 0, gap: 0 },
  content: { padding: CARD_PADDING, gap: 10 },
  pressed: { borderRadius: RADII.card, backgroundColor: colors.inset },
  menuSpace: { width: SPACING.xl },
  menu: { position: 'absolute', top: CARD_PADDING, right: SPACING.xs },
  actions: { paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING, marginTop: -SPACING.xs },
}));
