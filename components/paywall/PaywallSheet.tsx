import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { Logo } from '@/components/ui/Logo';
import { RouteSheet } from '@/components/ui/RouteSheet';
import { Text } from '@/components/ui/Text';
import { useIsShortWindow } from '@/components/ui/use-is-short-window';
import { SCREEN_PADDING, SPACING } from '@/constants/tokens';
import { navigateBack } from '@/src/hooks/navigation';
import { useEntitlement, useIsPro } from '@/src/hooks/use-entitlement';
import { formatDay } from '@/src/lib/date-formatting';

import { BenefitList } from './BenefitList';
import { PurchasePanel } from './PurchasePanel';

export function PaywallSheet(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { data: entitlement } = useEntitlement();
  const isShortWindow = useIsShortWindow();
  const isPro = useIsPro();
  return (
    <RouteSheet>
      <BottomSheetScrollView
        contentContainerStyle={{
          paddingHorizontal: SCREEN_PADDING,
          paddingBottom: insets.bottom + SPACING.xxl,
          gap: SPACING.lg,
        }}
      >
        {!isShortWindow && <Logo size={52} />}
        <Column gap="xs" style={isShortWindow && styles.besideClose}>
          <Text variant="label" color="gold">
            {t('paywall.name')}
          </Text>
          <Text
            variant={isShortWindow ? 'cardTitle' : 'title'}
            role="heading"
            maxFontSizeMultiplier={1.4}
          >
            {isPro ? t('paywall.successTitle') : t('paywall.title')}
          </Text>
          {entitlement?.remainingGenerations === 0 && entitlement.resetsAt && (
            <Text variant="secondary" color="textSecondary">
              {t('paywall.quotaUsed', { date: formatDay(entitlement.resetsAt) })}
            </Text>
          )}
        </Column>
        <BenefitList />
        {isPro ? <Button label={t('common.continue')} onPress={navigateBack} /> : <PurchasePanel />}
        <Column style={styles.close}>
          <IconButton icon="close" label={t('common.close')} onPress={navigateBack} />
        </Column>
      </BottomSheetScrollView>
    </RouteSheet>
  );
}

const styles = StyleSheet.create({
  besideClose: { marginRight: SPACING.xxxl },
  close: { position: 'absolute', top: 0, right: SPACING.sm },
});
