import { memo, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING, STAGE_TINTS } from '@/constants/tokens';
import type { PipelineEntry, Stage } from '@/src/api/types';
import { useEntryActions } from '@/src/hooks/use-entry-actions';
import type { FollowUpStatus } from '@/src/lib/follow-ups';
import { getAdjacentStage } from '@/src/lib/pipeline-columns';
import { useTheme } from '@/src/theme/use-theme';

import { EntryCard } from './EntryCard';
import { FollowUpPrompt } from './FollowUpPrompt';
import { STAGE_ICONS } from './stage-icons';

/** What a swipe uncovers: the stage that it leads to, or deletion without one. */
function SwipeAction({ stage }: { stage: Stage | undefined }): ReactNode {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const tint = stage ? STAGE_TINTS[stage] : 'red';
  return (
    <View aria-hidden style={[styles.action, { backgroundColor: tints[tint].fill }]}>
      <Icon name={stage ? STAGE_ICONS[stage] : 'trash'} size={22} color={tint} />
      <Text variant="captionStrong" color={tint} maxFontSizeMultiplier={1.2}>
        {stage ? t(`common.stages.${stage}`) : t('common.delete')}
      </Text>
    </View>
  );
}

interface SwipeableEntryProps {
  entry: PipelineEntry;
  followUpStatus: FollowUpStatus;
}

/** A right swipe moves the entry one stage forward, and a left swipe one back. */
export const SwipeableEntry = memo(function SwipeableEntry(props: SwipeableEntryProps): ReactNode {
  const { entry, followUpStatus } = props;
  const { moveEntry, deleteEntry } = useEntryActions();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const nextStage = getAdjacentStage(entry.stage, 1);
  const previousStage = getAdjacentStage(entry.stage, -1);

  function completeSwipe(direction: SwipeDirection): void {
    // The list reuses this row for another entry. Only `close` lets it receive taps again.
    swipeableRef.current?.reset();
    swipeableRef.current?.close();
    const stage = direction === SwipeDirection.RIGHT ? nextStage : previousStage;
    void (stage ? moveEntry(entry.brand, stage) : deleteEntry(entry.brand));
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      testID={`swipeable-${entry.brand.name}`}
      leftThreshold={SWIPE_THRESHOLD}
      rightThreshold={SWIPE_THRESHOLD}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={nextStage && (() => <SwipeAction stage={nextStage} />)}
      renderRightActions={() => <SwipeAction stage={previousStage} />}
      onSwipeableWillOpen={completeSwipe}
      containerStyle={styles.container}
    >
      <EntryCard entry={entry}>
        {(followUpStatus === 'due' || followUpStatus === 'exhausted') && (
          <FollowUpPrompt entry={entry} status={followUpStatus} />
        )}
      </EntryCard>
    </ReanimatedSwipeable>
  );
});

const SWIPE_THRESHOLD = 80;

const styles = StyleSheet.create({
  container: { overflow: 'visible', marginBottom: SPACING.md },
  action: {
    width: 112,
    marginHorizontal: 2,
    borderRadius: RADII.card,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
