import type { PlanId } from './offer';

/** The subscription product ids, which are the same in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  monthly: 'quiltday.plus.monthly',
  yearly: 'quiltday.plus.yearly',
};
