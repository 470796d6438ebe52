import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LegalLinks } from '@/components/auth/LegalLinks';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { navigateBack } from '@/src/hooks/navigation';
import { type BillingRequest, useBillingPlans, useBillingRequest } from '@/src/hooks/use-billing';
import type { BillingPlan } from '@/src/services/interfaces';

import { PlanPicker } from './PlanPicker';

function PlansSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="lg" accessible role="progressbar" aria-label={t('common.loading')}>
      <Row isSpread>
        <Skeleton width="48%" height={106} />
        <Skeleton width="48%" height={106} />
      </Row>
      <Skeleton height={48} />
    </Column>
  );
}

function OutcomeBanner({ request }: { request: ReturnType<typeof useBillingRequest> }): ReactNode {
  const { t } = useTranslation();
  if (request.isError) return <Banner title={t(`paywall.errors.${request.variables.kind}`)} />;
  if (!request.data || request.data === 'pro') return null;
  return (
    <Banner tint="slate" icon="information-circle" title={t(`paywall.outcomes.${request.data}`)} />
  );
}

function PlanOffer({
  plans,
  defaultPlan,
}: {
  plans: BillingPlan[];
  defaultPlan: BillingPlan;
}): ReactNode {
  const { t } = useTranslation();
  const request = useBillingRequest();
  const [plan, setPlan] = useState(defaultPlan);
  const pendingKind = request.isPending && request.variables.kind;
  const [hasPaid, setHasPaid] = useState(false);
  // After a payment, the main button must not invite a second one.
  const mainRequest: BillingRequest = hasPaid
    ? { kind: 'restore' }
    : { kind: 'purchase', planId: plan.id };

  async function sendRequest(billingRequest: BillingRequest): Promise<void> {
    if (request.isPending) return;
    // `OutcomeBanner` reports a failure.
    const outcome = await request.mutateAsync(billingRequest).catch(() => null);
    if (outcome === 'unconfirmed') setHasPaid(true);
  }

  return (
    <>
      <PlanPicker plans={plans} selectedPlan={plan} onSelect={setPlan} />
      <Text variant="caption" color="textMuted" isCentered>
        {t(`paywall.periods.${plan.period}.renewal`, { price: plan.formattedPrice })}
      </Text>
      <OutcomeBanner request={request} />
      <Button
        label={t(`paywall.${mainRequest.kind}`)}
        isLoading={pendingKind === mainRequest.kind}
        isDisabled={request.isPending && pendingKind !== mainRequest.kind}
        onPress={() => sendRequest(mainRequest)}
      />
      <LegalLinks>
        {!hasPaid && (
          <TextButton
            label={pendingKind === 'restore' ? t('paywall.restoring') : t('paywall.restore')}
            onPress={() => sendRequest({ kind: 'restore' })}
          />
        )}
      </LegalLinks>
    </>
  );
}

export function PurchasePanel(): ReactNode {
  const { t } = useTranslation();
  const { data: plans, isError, refetch } = useBillingPlans();
  const defaultPlan = plans?.[0];
  if (plans && defaultPlan) return <PlanOffer plans={plans} defaultPlan={defaultPlan} />;
  if (!plans && !isError) return <PlansSkeleton />;
  return (
    <>
      {isError ? (
        <Banner
          title={t('paywall.errors.plans')}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      ) : (
        <Banner
          tint="slate"
          icon="time-outline"
          title={t('paywall.unavailableTitle')}
          message={t('paywall.unavailableMessage')}
        />
      )}
      <Button variant="secondary" label={t('paywall.stayFree')} onPress={navigateBack} />
      <LegalLinks />
    </>
  );
}
