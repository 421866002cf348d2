export interface RateLimit {
  requestCount: number;
  windowSeconds: number;
}

export interface Limits {
  perAddress: RateLimit;
  perToken: RateLimit;
  /** Counts failed attempts too, because the provider bills for them. */
  briefAttemptsPerSubscription: RateLimit;
  briefsPerMonth: number;
  briefTimeoutMs: number;
}

export const DEFAULT_LIMITS: Limits = {
  // Mobile carriers put many phones behind one address.
  perAddress: { requestCount: 300, windowSeconds: 60 },
  perToken: { requestCount: 120, windowSeconds: 60 },
  briefAttemptsPerSubscription: { requestCount: 20, windowSeconds: 86_400 },
  // The phone allows one. The other two cover responses that were lost in transit.
  briefsPerMonth: 3,
  // Under the phone's timeout of 20 s, so that the phone receives the error response.
  briefTimeoutMs: 17_000,
};
