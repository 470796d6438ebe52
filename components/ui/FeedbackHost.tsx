import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';

import { RADII, SCREEN_PADDING } from '@/constants/tokens';
import { useAppStores } from '@/src/stores/app-stores';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { useAnnouncement } from './use-announcement';
import { useKeyboardHeight } from './use-keyboard';

const SNACKBAR_DURATION_MS = 3_000;
const ACTION_SNACKBAR_DURATION_MS = 6_000;

/** Shows the snackbar and the confirmation dialog that `useFeedback` requests. */
export function FeedbackHost(): ReactNode {
  const { t } = useTranslation();
  const { snackbar, confirmation, dismissSnackbar, answerConfirmation } = useStore(
    useAppStores().feedback,
  );

  // The snackbar clears the tab bar or a screen's footer. The Pitch tab has both.
  const hasTwoBottomBars = usePathname() === '/pitch';

  const keyboardHeight = useKeyboardHeight();
  const marginBottom = keyboardHeight + (hasTwoBottomBars && keyboardHeight === 0 ? 140 : 84);
  useAnnouncement(snackbar?.text);

  return (
    <>
      {snackbar && (
        <Snackbar
          key={snackbar.id}
          visible
          action={snackbar.action}
          duration={snackbar.action ? ACTION_SNACKBAR_DURATION_MS : SNACKBAR_DURATION_MS}
          onDismiss={dismissSnackbar}
          style={[styles.snackbar, { marginBottom }]}
        >
          {snackbar.text}
        </Snackbar>
      )}
      {confirmation && (
        <Dialog
          isCelebration={confirmation.isCelebration}
          title={confirmation.title}
          message={confirmation.message}
          onDismiss={() => answerConfirmation(false)}
        >
          <Button
            variant={confirmation.isDestructive ? 'danger' : 'primary'}
            label={confirmation.confirmLabel}
            onPress={() => answerConfirmation(true)}
          />
          <Button
            variant="secondary"
            label={confirmation.cancelLabel ?? t('common.cancel')}
            onPress={() => answerConfirmation(false)}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: SCREEN_PADDING, borderRadius: RADII.control },
});
