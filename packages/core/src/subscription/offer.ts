import { DAYS_PER_WEEK } from '../calendar/month';
import { formatCount } from '../text/formatNumber';

export const PLAN_IDS = ['monthly', 'yearly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export interface TrialPeriod {
  count: number;
  unit: 'day' | 'week' | 'month' | 'year';
}

export interface Offer {
  planId: PlanId;
  /** The renewal price, as the store formats it for the account's currency and locale. */
  priceText: string;
  /** Null unless the store reports that this account is eligible for a free trial. */
  trial: TrialPeriod | null;
}

export interface OfferDescription {
  title: string;
  price: string;
  buttonLabel: string;
  terms: string;
}

const PLAN_LABELS: Record<PlanId, { title: string; period: string }> = {
  monthly: { title: 'Monthly', period: 'month' },
  yearly: { title: 'Yearly', period: 'year' },
};

const UNITS_BY_DESIGNATOR: Record<string, TrialPeriod['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

/** Parses an ISO 8601 period of one unit (`P1M`) or of weeks and days (`P4W2D`). Null for any other text. */
export function parseTrialPeriod(isoPeriod: string): TrialPeriod | null {
  const [, weekCount, dayCount] = /^P(\d+)W(\d+)D$/.exec(isoPeriod) ?? [];
  if (weekCount !== undefined)
    return { count: Number(weekCount) * DAYS_PER_WEEK + Number(dayCount), unit: 'day' };

  const [, digits, designator = ''] = /^P([1-9]\d*)([DWMY])$/.exec(isoPeriod) ?? [];
  const unit = UNITS_BY_DESIGNATOR[designator];
  return unit === undefined ? null : { count: Number(digits), unit };
}

export function describeOffer({ planId, priceText, trial }: Offer): OfferDescription {
  const { title, period } = PLAN_LABELS[planId];
  const price = `${priceText} a ${period}`;
  const cancellation = 'To avoid a charge, cancel in your store account at least 24 hours before it is due.';
  if (trial === null) {
    return {
      title,
      price,
      buttonLabel: `Subscribe for ${price}`,
      terms: `You pay ${priceText} now. Plus renews automatically at ${price} until you cancel. ${cancellation}`,
    };
  }
  const trialLength = formatCount(trial.count, trial.unit);
  return {
    title,
    price: `${trialLength} free, then ${price}`,
    buttonLabel: 'Start free trial',
    terms: `You pay nothing for ${trialLength}. Plus then renews automatically at ${price} until you cancel. ${cancellation}`,
  };
}
