import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING, STAGE_TINTS } from '@/constants/tokens';
import type { StageChange } from '@/src/api/types';
import { formatDay } from '@/src/lib/date-formatting';
import { createStyles, useTheme } from '@/src/theme/use-theme';

const DOT_SIZE = 12;

/** Shows `stageChanges` as a timeline, newest first. */
export function StageHistory({ stageChanges }: { stageChanges: StageChange[] }): ReactNode {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const styles = useStyles();
  return (
    <Card testID="stage-history">
      <View style={styles.timeline}>
        <View style={styles.line} />
        {[...stageChanges].reverse().map(({ to, at }, index) => (
          <Row key={index} gap="md" accessible>
            <View style={[styles.dot, { backgroundColor: tints[STAGE_TINTS[to]].text }]} />
            <Text variant="bodyStrong" style={styles.stage}>
              {t(`common.stages.${to}`)}
            </Text>
            <Text variant="caption" color="textMuted">
              {formatDay(at)}
            </Text>
          </Row>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  timeline: { gap: SPACING.md },
  line: {
    position: 'absolute',
    top: DOT_SIZE,
    bottom: DOT_SIZE,
    left: DOT_SIZE / 2 - 1,
    width: 2,
    backgroundColor: colors.hairline,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADII.full },
  stage: { flexGrow: 1 },
}));
