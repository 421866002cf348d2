import { applySubscriptionStatus } from '@quiltday/core/subscription/applyStatus';
import type {
  PurchaseResult,
  RestoreResult,
  SubscriptionStatus,
} from '@quiltday/core/subscription/billingResult';
import type { PlanId } from '@quiltday/core/subscription/offer';
import type { Billing } from '../../types/billing';
import type { ActionContext } from '../actionContext';

type BillingContext = ActionContext & { billing: Billing };

async function saveStatus({ settings, clock }: ActionContext, status: SubscriptionStatus): Promise<void> {
  const stored = settings.get().subscription;
  const subscription = applySubscriptionStatus(stored, status, clock.getTime());
  if (subscription?.proExpires !== stored?.proExpires) await settings.update({ subscription });
}

/** Stores the store's current status. Never prompts, and writes nothing if the status is unchanged. */
export async function refreshSubscription(context: BillingContext): Promise<SubscriptionStatus> {
  const expiryBeforeRequest = context.settings.get().subscription?.proExpires;
  const status = await context.billing.getStatus();
  // If a purchase or restore was stored during the request, `status` may predate it.
  const isStale = context.settings.get().subscription?.proExpires !== expiryBeforeRequest;
  if (isStale) return refreshSubscription(context);
  await saveStatus(context, status);
  return status;
}

export async function purchasePlan(context: BillingContext, planId: PlanId): Promise<PurchaseResult> {
  const result = await context.billing.purchase(planId);
  if (result.kind === 'active') await saveStatus(context, result);
  return result;
}

export async function restorePurchases(context: BillingContext): Promise<RestoreResult> {
  const result = await context.billing.restore();
  if (result.kind !== 'cancelled') await saveStatus(context, result);
  return result;
}

export async function openSubscriptionManagement(context: BillingContext): Promise<'opened' | 'unreachable'> {
  try {
    await context.billing.openManagement();
  } catch {
    return 'unreachable';
  }
  // Apple's page is a sheet inside the app, so no return to the foreground follows it.
  await refreshSubscription(context);
  return 'opened';
}
