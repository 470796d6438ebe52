import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { RADII, SPACING } from '@/constants/tokens';
import { createStyles } from '@/src/theme/use-theme';

import { Text } from './Text';
import { IconTile } from './Tile';
import { useDismissKeyboardOnMount } from './use-keyboard';

interface DialogProps {
  title: string;
  message: string;
  /** Called for a tap outside and for Android's Back. Without it, only a button closes the dialog. */
  onDismiss?: () => void;
  isCelebration?: boolean;
  children: ReactNode;
}

/** A dialog that is open for as long as it is mounted. */
export function Dialog({
  title,
  message,
  onDismiss,
  isCelebration,
  children,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // On iOS, Paper resolves a percentage against the content's own height.
  const maxHeight = useWindowDimensions().height * 0.85;
  useDismissKeyboardOnMount();
  return (
    <Portal>
      <Modal
        visible
        dismissable={onDismiss !== undefined}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.dismiss')}
        contentContainerStyle={[styles.dialog, { maxHeight }]}
      >
        <ScrollView role="alertdialog" aria-label={title} contentContainerStyle={styles.content}>
          {isCelebration && <IconTile icon="trophy" tint="gold" size={64} />}
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text color="textSecondary" style={styles.message}>
            {message}
          </Text>
          {children}
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dialog: {
    margin: SPACING.xxl,
    borderRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  content: { padding: SPACING.xxl, gap: SPACING.sm },
  message: { marginBottom: SPACING.md },
}));
