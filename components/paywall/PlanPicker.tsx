import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/tokens';
import type { BillingPlan } from '@/src/services/interfaces';
import { createStyles } from '@/src/theme/use-theme';

/** Returns how much less a yearly `plan` costs than twelve months, in whole percent. */
function calculateSavingPercent(plan: BillingPlan, plans: BillingPlan[]): number {
  const monthlyPlan = plans.find(({ period }) => period === 'month');
  if (plan.period !== 'year' || !monthlyPlan) return 0;
  return Math.floor((1 - plan.price / (monthlyPlan.price * 12)) * 100);
}

interface PlanPickerProps {
  plans: BillingPlan[];
  selectedPlan: BillingPlan;
  onSelect: (plan: BillingPlan) => void;
}

export function PlanPicker({ plans, selectedPlan, onSelect }: PlanPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="md" role="radiogroup" aria-label={t('paywall.plans')} style={styles.plans}>
      {plans.map((plan) => {
        const isSelected = plan.id === selectedPlan.id;
        const percent = calculateSavingPercent(plan, plans);
        return (
          <Touchable
            key={plan.id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(plan)}
            style={[styles.plan, isSelected && styles.selected]}
          >
            <Row isSpread isWrapping gap="xs" style={styles.name}>
              <Text variant="bodyStrong">{t(`paywall.periods.${plan.period}.name`)}</Text>
              {percent > 0 && <Pill tint="green" label={t('paywall.saving', { percent })} />}
            </Row>
            <Text variant="heading" maxFontSizeMultiplier={1.4}>
              {plan.formattedPrice}
            </Text>
            <Text variant="caption" color="textMuted">
              {t(`paywall.periods.${plan.period}.unit`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  plans: { alignItems: 'stretch' },
  plan: {
    flex: 1,
    gap: SPACING.xs,
    padding: 14,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  name: { flexGrow: 1, alignContent: 'flex-start' },
  selected: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
}));
