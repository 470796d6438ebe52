import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/src/services/context';
import type { BillingPlan } from '@/src/services/interfaces';
import { queryKeys } from '@/src/sync/query-keys';

import { createEntitlementQuery } from './use-entitlement';
import { useUserSession } from './use-user-session';

export type BillingRequest = { kind: 'purchase'; planId: string } | { kind: 'restore' };

/** `unconfirmed` means that the store reported Pro and the server has not. */
type BillingOutcome = 'pro' | 'cancelled' | 'nothingToRestore' | 'unconfirmed';

export function useBillingPlans(): UseQueryResult<BillingPlan[]> {
  const { billing } = useServices();
  return useQuery({ queryKey: queryKeys.billingPlans, queryFn: () => billing.getPlans() });
}

export function useBillingRequest(): UseMutationResult<BillingOutcome, Error, BillingRequest> {
  const { billing } = useServices();
  const { api, queryClient } = useUserSession();

  async function fetchIsPro(): Promise<boolean> {
    await queryClient.cancelQueries({ queryKey: queryKeys.entitlement });
    return queryClient.fetchQuery({ ...createEntitlementQuery(api), staleTime: 0 }).then(
      (entitlement) => entitlement.pro,
      () => false,
    );
  }

  return useMutation({
    async mutationFn(request): Promise<BillingOutcome> {
      if (request.kind === 'restore') await billing.restore();
      else if ((await billing.purchase(request.planId)) === 'cancelled') return 'cancelled';

      if (await fetchIsPro()) return 'pro';
      const hasPaid = request.kind === 'purchase' || (await billing.getEntitlement()).pro;
      return hasPaid ? 'unconfirmed' : 'nothingToRestore';
    },
  });
}
