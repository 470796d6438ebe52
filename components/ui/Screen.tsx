import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING, SPACING } from '@/constants/tokens';
import { createStyles } from '@/src/theme/use-theme';

import { useRefreshControl } from './use-refresh-control';

interface ScreenProps {
  header?: ReactNode;
  /** The main action. It stays visible above the keyboard. */
  footer?: ReactNode;
  /** The tab bar already covers the bottom inset. */
  isTab?: boolean;
  hasFooterBorder?: boolean;
  children: ReactNode;
}

/** The frame of every screen: safe areas, keyboard avoidance, a header and a footer. */
export function Screen({
  header,
  footer,
  isTab,
  hasFooterBorder = true,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    // Edge-to-edge Android does not resize the window, so both platforms need the padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View style={[styles.body, { marginTop: insets.top, marginBottom: bottomInset }]}>
        {header}
        <View style={styles.body}>{children}</View>
        {footer && (
          <View style={[styles.footer, hasFooterBorder && styles.footerBorder]}>{footer}</View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

export const contentStyles = StyleSheet.create({
  /** The padding of a screen's scrolling content. */
  scrollable: { paddingHorizontal: SCREEN_PADDING, paddingTop: 2, paddingBottom: SPACING.xxl },
  /** Controls that stay above the scrolling content. */
  fixed: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.md, gap: SPACING.md },
  stacked: { flexGrow: 1, gap: SPACING.lg },
});

interface ScrollContentProps {
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function ScrollContent({ onRefresh, children }: ScrollContentProps): ReactNode {
  return (
    <ScrollView
      contentContainerStyle={[contentStyles.scrollable, contentStyles.stacked]}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      refreshControl={useRefreshControl(onRefresh)}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: { paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.md, gap: SPACING.md },
  footerBorder: { borderTopWidth: 1, borderTopColor: colors.hairline },
}));
