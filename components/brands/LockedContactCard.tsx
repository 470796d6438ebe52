import { BlurTargetView, BlurView } from 'expo-blur';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RowContent } from '@/components/ui/ListRow';
import { IconTile } from '@/components/ui/Tile';
import { RADII, SPACING } from '@/constants/tokens';
import { openPaywall } from '@/src/hooks/navigation';
import { createStyles, useTheme } from '@/src/theme/use-theme';

/** The blurred text is fixed. A free user's phone never receives a real contact. */
export function LockedContactCard({ contactCount }: { contactCount: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme } = useTheme();
  const targetRef = useRef<View>(null);
  return (
    <Card>
      <View aria-hidden testID="blurred-contact" style={styles.frame}>
        <BlurTargetView ref={targetRef} style={styles.target}>
          <RowContent
            leading={<IconTile icon="person" tint="blue" size={44} />}
            title={t('brands.contacts.fakeName')}
            subtitle={t('brands.contacts.fakeDetails')}
          />
        </BlurTargetView>
        <BlurView
          blurTarget={targetRef}
          blurMethod="dimezisBlurView"
          intensity={28}
          tint={scheme}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Button
        variant="gold"
        icon="lock-closed"
        label={t('brands.contacts.upgrade', { count: contactCount })}
        onPress={openPaywall}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { borderRadius: RADII.control, overflow: 'hidden' },
  target: { padding: SPACING.sm, backgroundColor: colors.card },
}));
