import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING, SIZES, SPACING } from '@/constants/tokens';
import { navigateBack } from '@/src/hooks/navigation';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface TitleHeaderProps {
  label: string;
  title: string;
  trailing?: ReactNode;
}

/** A large title under an uppercase label. */
export function TitleHeader({ label, title, trailing }: TitleHeaderProps): ReactNode {
  return (
    <Row gap="md" style={styles.titleHeader}>
      <Column isFlexible>
        <Text variant="label" color="textMuted" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}

interface NavigationHeaderProps {
  title?: string;
  /** Shows a close button instead of a back button. */
  isModal?: boolean;
  onBack?: () => void;
  trailing?: ReactNode;
}

export function NavigationHeader({
  title,
  isModal,
  onBack = navigateBack,
  trailing,
}: NavigationHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row isSpread style={styles.navigationHeader}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={isModal ? t('common.close') : t('common.back')}
        onPress={onBack}
      />
      {!!title && (
        <Text variant="bodyStrong" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
      )}
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  titleHeader: {
    alignItems: 'flex-end',
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: SPACING.md,
  },
  navigationHeader: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  trailing: { minWidth: SIZES.touchTarget },
});
