import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  openSubscriptionManagement,
  purchasePlan,
  restorePurchases,
} from '../actions/subscription/subscriptionActions';
import { useRuntime } from '../contexts/RuntimeContext';
import type { OffersResult } from '../types/billing';
import { createActionHook } from './createActionHook';

export function useOffers(): UseQueryResult<OffersResult> {
  const { billing } = useRuntime();
  return useQuery({ queryKey: ['remote', 'offers'], queryFn: () => billing.getOffers() });
}

export const usePurchasePlan = createActionHook(purchasePlan);
export const useRestorePurchases = createActionHook(restorePurchases);
export const useOpenSubscriptionManagement = createActionHook(openSubscriptionManagement);
