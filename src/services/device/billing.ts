import type { Billing } from '@/src/services/interfaces';

/** The billing of a build without a store. docs/release.md says how to replace it. */
export const unavailableBilling: Billing = {
  async getPlans() {
    return [];
  },
  async purchase(planId) {
    throw new Error(`Cannot purchase planId "${planId}": store billing is unavailable.`);
  },
  async restore() {
    throw new Error('Cannot restore purchases: store billing is unavailable.');
  },
  async getEntitlement() {
    return { pro: false, expiresAt: null };
  },
};
