import {
  parseTrialPeriod,
  type Offer,
  type PlanId,
  type TrialPeriod,
} from '@quiltday/core/subscription/offer';
import { PRODUCT_IDS } from '@quiltday/core/subscription/products';
import type { NativeOffer } from '../../modules/quiltday-billing';

interface OfferSelection {
  offer: Offer;
  offerToken: string | null;
}

/** Null unless the offer's only introductory phase is free. The paywall's terms describe no other kind. */
function getFreeTrial({ introductoryPhases }: NativeOffer): TrialPeriod | null {
  const [phase] = introductoryPhases;
  return introductoryPhases.length === 1 && phase?.isFree ? parseTrialPeriod(phase.isoPeriod) : null;
}

/** The plan's free trial if the account is eligible, or else its base price. Null if it is not on sale. */
export function selectOffer(nativeOffers: readonly NativeOffer[], planId: PlanId): OfferSelection | null {
  const planOffers = nativeOffers.filter((offer) => offer.productId === PRODUCT_IDS[planId]);
  const selected =
    planOffers.find((offer) => getFreeTrial(offer) !== null) ??
    planOffers.find((offer) => offer.introductoryPhases.length === 0);
  if (selected === undefined) return null;
  return {
    offer: { planId, priceText: selected.priceText, trial: getFreeTrial(selected) },
    offerToken: selected.offerToken ?? null,
  };
}
