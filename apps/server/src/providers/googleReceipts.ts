import { androidpublisher, type auth } from '@googleapis/androidpublisher';
import type { Instant } from '@quiltday/core/calendar/wallClock';
import { dropMissing } from '@quiltday/core/statistics/descriptive';
import { createHash } from 'node:crypto';
import { z } from 'zod';
import { UpstreamError } from '../errors';
import { runWithTimeout } from '../timeout';
import { toActiveSubscription, type VerifyReceipt } from './receiptVerifier';

const SERVICE_NAME = 'Google Play';

// CANCELED means that auto-renewal is off; the paid period still runs until `expiryTime`.
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

// Google's responses to a malformed, an unknown and a long-expired purchase token.
const REJECTED_TOKEN_STATUSES = [400, 404, 410];

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  lineItems: z
    .array(z.object({ productId: z.string(), expiryTime: z.iso.datetime({ offset: true }).optional() }))
    .default([]),
});

const errorBodySchema = z.object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })) }) });

interface GoogleOptions {
  /** Must hold explicit credentials. Without them, Google's library probes a cloud metadata address. */
  authClient: InstanceType<typeof auth.OAuth2>;
  baseUrl: string;
  packageName: string;
  productIds: readonly string[];
  timeoutMs: number;
  getTime: () => Instant;
}

function isTokenRejected(status: number, body: unknown): boolean {
  const errorBody = errorBodySchema.safeParse(body);
  if (!errorBody.success || !REJECTED_TOKEN_STATUSES.includes(status)) return false;
  // This 404 means that `packageName` is misconfigured, which says nothing about the purchase.
  return !errorBody.data.error.errors.some(({ reason }) => reason === 'applicationNotFound');
}

export function createGoogleVerifier(options: GoogleOptions): VerifyReceipt<string> {
  const { authClient, baseUrl, packageName, productIds, timeoutMs, getTime } = options;
  const publisher = androidpublisher({ version: 'v3', auth: authClient, rootUrl: baseUrl });

  async function fetchPurchase(
    token: string,
    signal: AbortSignal,
  ): Promise<z.infer<typeof purchaseSchema> | null> {
    // With every status accepted, a rejection is a network failure or a failed OAuth token request. The latter
    // can have status 400 too, and must not be read as a rejected purchase token.
    const response = await publisher.purchases.subscriptionsv2
      .get({ packageName, token }, { retry: false, signal, validateStatus: () => true })
      .catch(() => null);
    if (response === null) throw new UpstreamError(SERVICE_NAME);
    if (isTokenRejected(response.status, response.data)) return null;

    const purchase = purchaseSchema.safeParse(response.data);
    if (response.status !== 200 || !purchase.success) throw new UpstreamError(SERVICE_NAME, response.status);
    return purchase.data;
  }

  return async (purchaseToken) => {
    const purchase = await runWithTimeout(timeoutMs, (signal) => fetchPurchase(purchaseToken, signal));
    if (purchase === null || !ENTITLED_STATES.includes(purchase.subscriptionState)) return null;

    const plusItems = purchase.lineItems.filter((item) => productIds.includes(item.productId));
    const expiryTimes = dropMissing(plusItems.map((item) => item.expiryTime)).map((time) => Date.parse(time));
    // The id stays in memory for a month as a quota key, so it holds a digest and not the token.
    const tokenDigest = createHash('sha256').update(purchaseToken).digest('base64url');
    return toActiveSubscription(`google:${tokenDigest}`, expiryTimes, getTime());
  };
}
