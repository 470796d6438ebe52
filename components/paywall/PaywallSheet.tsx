import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Logo } from '@/components/ui/Logo';
import { RouteSheet } from '@/components/ui/RouteSheet';
import { Text } from '@/components/ui/Text';
import { SCREEN_PADDING, SPACING } from '@/constants/tokens';
import { navigateBack } from '@/src/hooks/navigation';
import { useEntitlement } from '@/src/hooks/use-entitlement';
import { formatDay } from '@/src/lib/date-formatting';

import { BenefitList } from './BenefitList';
import { PurchasePanel } from './PurchasePanel';

export function PaywallSheet(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { data: entitlement } = useEntitlement();
  const isPro = entitlement?.pro;
  return (
    <RouteSheet>
      <BottomSheetScrollView
        contentContainerStyle={{
          paddingHorizontal: SCREEN_PADDING,
          paddingBottom: insets.bottom + SPACING.xxl,
          gap: SPACING.lg,
        }}
      >
        <Row isSpread style={{ marginRight: -SPACING.md }}>
          <Logo size={52} />
          <IconButton icon="close" label={t('common.close')} onPress={navigateBack} />
        </Row>
        <Column gap="xs">
          <Text variant="label" color="gold">
            {t('paywall.name')}
          </Text>
          <Text variant="title" role="heading" maxFontSizeMultiplier={1.4}>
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
      </BottomSheetScrollView>
    </RouteSheet>
  );
}
