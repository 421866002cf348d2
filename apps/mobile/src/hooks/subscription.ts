import { describeSubscription } from '@quiltday/core/subscription/describeSubscription';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import {
  openSubscriptionManagement,
  purchasePlan,
  restorePurchases,
} from '../actions/subscription/subscriptionActions';
import { useRuntime } from '../contexts/RuntimeContext';
import { useSettings } from '../contexts/SettingsContext';
import type { OffersResult } from '../types/billing';
import { createActionHook } from './createActionHook';

/** The sentence about the subscription, which changes when its expiry passes. */
export function useSubscriptionText(): string {
  const { clock } = useRuntime();
  const { subscription } = useSettings();
  return useSyncExternalStore(clock.subscribe, () => describeSubscription(subscription, clock.getTime()));
}

export function useOffers(): UseQueryResult<OffersResult> {
  const { billing } = useRuntime();
  return useQuery({ queryKey: ['remote', 'offers'], queryFn: () => billing.getOffers() });
}

export const usePurchasePlan = createActionHook(purchasePlan);
export const useRestorePurchases = createActionHook(restorePurchases);
export const useOpenSubscriptionManagement = createActionHook(openSubscriptionManagement);
