import type {
  Billing,
  BillingEntitlement,
  BillingPlan,
  TokenStorage,
} from '@/src/services/interfaces';

const DAY_MS = 86_400_000;

const PLANS: BillingPlan[] = [
  { id: 'pro-yearly', period: 'year', formattedPrice: '$79.99', price: 79.99 },
  { id: 'pro-monthly', period: 'month', formattedPrice: '$9.99', price: 9.99 },
];

/** `refuse` cancels a purchase, and finds nothing to restore. */
export type BillingResponse = 'grant' | 'refuse' | 'fail';

interface FakeBillingOptions {
  apiUrl: string;
  tokenStorage: TokenStorage;
  chooseResponse: () => Promise<BillingResponse>;
}

/** A store that reports its grants to the development server, as a real store's webhook would. */
export function createFakeBilling({
  apiUrl,
  tokenStorage,
  chooseResponse,
}: FakeBillingOptions): Billing {
  let entitlement: BillingEntitlement = { pro: false, expiresAt: null };

  async function requestGrant(dayCount: number): Promise<boolean> {
    const choice = await chooseResponse();
    if (choice === 'fail') throw new Error('The fake store failed on request.');
    if (choice === 'refuse') return false;

    entitlement = { pro: true, expiresAt: new Date(Date.now() + dayCount * DAY_MS).toISOString() };
    const response = await fetch(`${apiUrl}/dev/entitlement`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${await tokenStorage.readToken()}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify(entitlement),
    });
    if (!response.ok) throw new Error(`POST /dev/entitlement returned ${response.status}.`);
    return true;
  }

  return {
    getPlans: async () => PLANS,
    async purchase(planId) {
      const isYearly = PLANS.find((plan) => plan.id === planId)?.period === 'year';
      return (await requestGrant(isYearly ? 365 : 30)) ? 'purchased' : 'cancelled';
    },
    async restore() {
      await requestGrant(30);
    },
    getEntitlement: async () => entitlement,
  };
}
