import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/tokens';
import { navigateBack } from '@/src/hooks/navigation';
import { createStyles } from '@/src/theme/use-theme';

const FULL_HEIGHT = ['92%'];

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t('common.dismiss')}
      style={[props.style, styles.backdrop]}
    />
  );
}

interface RouteSheetProps {
  /** Fills the screen, for a list. Otherwise the child must be a `BottomSheetScrollView`. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet that is the whole content of a transparent modal route. As a route it appears
 * above other modals, and Android's Back closes it.
 */
export function RouteSheet({ isFullHeight = false, children }: RouteSheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <GestureHandlerRootView>
      <BottomSheet
        // The default hides the sheet's children from VoiceOver.
        accessible={false}
        accessibilityRole="none"
        snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
        enableDynamicSizing={!isFullHeight}
        enableContentPanningGesture={!isFullHeight}
        enablePanDownToClose
        topInset={insets.top + SPACING.lg}
        backdropComponent={Backdrop}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
        onClose={() => isFocused && navigateBack()}
      >
        {children}
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.hairline}`,
    borderRadius: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handle: { width: 40, backgroundColor: colors.inputBorder },
}));
