import { canUseFeature, getTier, type PaidFeature, type Tier } from '@quiltday/core/subscription/gate';
import {
  createContext,
  useEffect,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { refreshSubscription } from '../actions/subscription/subscriptionActions';
import { useRuntime } from './RuntimeContext';
import { useSettings } from './SettingsContext';
import { useRequiredContext } from './useRequiredContext';

const SubscriptionContext = createContext<Tier | null>(null);

export function SubscriptionProvider({ children }: PropsWithChildren): ReactNode {
  const runtime = useRuntime();
  const { subscription } = useSettings();
  const tier = useSyncExternalStore(runtime.clock.subscribe, () =>
    getTier(subscription, runtime.clock.getTime()),
  );

  useEffect(() => {
    // If storing the status fails, the last known one stays in force until the next foreground refresh.
    const refreshStatus = (): void => void refreshSubscription(runtime).catch(() => undefined);
    // The stored expiry also passes when a subscription renews, so a change of tier asks the store again.
    refreshStatus();
    return runtime.billing.subscribe(refreshStatus);
  }, [runtime, tier]);

  return <SubscriptionContext value={tier}>{children}</SubscriptionContext>;
}

export function useTier(): Tier {
  return useRequiredContext(SubscriptionContext, 'SubscriptionProvider');
}

export function useCanUse(feature: PaidFeature): boolean {
  return canUseFeature(useTier(), feature);
}
