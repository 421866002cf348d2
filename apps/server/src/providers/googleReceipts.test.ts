import { auth } from '@googleapis/androidpublisher';
import { inspect } from 'node:util';
import { describe, expect, it } from 'vitest';
import { startFakeUpstream, type FakeResponse } from '../../test/fakeUpstream';
import { createGoogleVerifier } from './googleReceipts';

const NOW = '2027-01-08T12:00:00Z';
const NEXT_WEEK = '2027-01-15T12:00:00.123456789Z';
const TOKENS_PATH = '/androidpublisher/v3/applications/com.example.app/purchases/subscriptionsv2/tokens';

function createPurchaseResponse(state: string, item = {}) {
  const lineItems = [{ productId: 'plus.monthly', expiryTime: NEXT_WEEK, ...item }];
  return { body: { subscriptionState: `SUBSCRIPTION_STATE_${state}`, lineItems } };
}

function createErrorResponse(status: number, reason: string) {
  return { status, body: { error: { code: status, message: reason, errors: [{ reason }] } } };
}

function createVerifier(authClient: InstanceType<typeof auth.OAuth2>, baseUrl: string, timeoutMs = 20_000) {
  return createGoogleVerifier({
    authClient,
    baseUrl,
    packageName: 'com.example.app',
    productIds: ['plus.monthly'],
    timeoutMs,
    getTime: () => Date.parse(NOW),
  });
}

async function startVerifier(response: FakeResponse, timeoutMs?: number) {
  const upstream = await startFakeUpstream(response);
  const authClient = new auth.OAuth2({ endpoints: { oauth2TokenUrl: `${upstream.url}/token` } });
  authClient.setCredentials({ access_token: 'test-access-token' });
  return { verifyReceipt: createVerifier(authClient, upstream.url, timeoutMs), requests: upstream.requests };
}

describe('a Google subscription', () => {
  it.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
    'is granted until its expiry in state %s',
    async (state) => {
      const { verifyReceipt } = await startVerifier(createPurchaseResponse(state));
      expect((await verifyReceipt('token'))?.expires).toBe(Date.UTC(2027, 0, 15, 12, 0, 0, 123));
    },
  );

  it.each([
    ['forged', createErrorResponse(400, 'invalid')],
    ['unknown', createErrorResponse(404, 'purchaseTokenNotFound')],
    ['expired too long ago to query', createErrorResponse(410, 'subscriptionPurchaseNoLongerAvailable')],
    ['cancelled and expiring at this instant', createPurchaseResponse('CANCELED', { expiryTime: NOW })],
    ['refunded and revoked', createPurchaseResponse('EXPIRED')],
    ['pending', createPurchaseResponse('PENDING', { expiryTime: undefined })],
    ['on hold', createPurchaseResponse('ON_HOLD')],
    ['paused', createPurchaseResponse('PAUSED')],
    ['for another product', createPurchaseResponse('ACTIVE', { productId: 'other.product' })],
  ])('is refused when %s', async (_description, response) => {
    const { verifyReceipt } = await startVerifier(response);
    expect(await verifyReceipt('token')).toBeNull();
  });

  it('has an id that is distinct for each purchase token', async () => {
    const { verifyReceipt } = await startVerifier(createPurchaseResponse('ACTIVE'));
    const subscriptions = await Promise.all(['first', 'first', 'second'].map(verifyReceipt));
    expect(new Set(subscriptions.map((subscription) => subscription?.id)).size).toBe(2);
  });
});

describe('the Google Play API call', () => {
  it('carries the access token of the auth client', async () => {
    const { verifyReceipt, requests } = await startVerifier(createPurchaseResponse('ACTIVE'));
    await verifyReceipt('token');
    expect(requests[0]?.headers.authorization).toBe('Bearer test-access-token');
  });

  it('encodes the purchase token as one path segment', async () => {
    const { verifyReceipt, requests } = await startVerifier(createPurchaseResponse('ACTIVE'));
    await verifyReceipt('../a?b');
    expect(requests[0]?.url.pathname).toBe(`${TOKENS_PATH}/..%2Fa%3Fb`);
  });

  it.each<[string, FakeResponse]>([
    ['rejected credentials', createErrorResponse(401, 'permissionDenied')],
    ['a wrong package name', createErrorResponse(404, 'applicationNotFound')],
    ['a 404 page from a proxy', { status: 404, body: '<h1>Not found</h1>' }],
    ['a server error', createErrorResponse(503, 'backendError')],
    ['a malformed body', { body: {} }],
    ['a reset connection', 'reset'],
  ])('reports %s as unavailable, not as unsubscribed', async (_description, response) => {
    const { verifyReceipt } = await startVerifier(response);
    await expect(verifyReceipt('token')).rejects.toMatchObject({ code: 'upstreamUnavailable' });
  });

  it('reports a 400 from the OAuth token endpoint as unavailable', async () => {
    const upstream = await startFakeUpstream({ status: 400, body: { error: 'invalid_grant' } });
    const authClient = new auth.OAuth2({ endpoints: { oauth2TokenUrl: `${upstream.url}/token` } });
    authClient.setCredentials({ refresh_token: 'test-refresh-token' });
    const verifyReceipt = createVerifier(authClient, upstream.url);
    await expect(verifyReceipt('token')).rejects.toMatchObject({ code: 'upstreamUnavailable' });
    expect(upstream.requests.map(({ url }) => url.pathname)).toEqual(['/token']);
  });

  it('keeps the purchase token out of its error', async () => {
    const { verifyReceipt } = await startVerifier('reset');
    const error = await verifyReceipt('secret-purchase-token').catch((rejection: unknown) => rejection);
    expect(error).toBeInstanceOf(Error);
    expect(inspect(error, { depth: null })).not.toContain('secret-purchase-token');
  });

  it('times out when the API hangs', async () => {
    const { verifyReceipt } = await startVerifier('hang', 100);
    await expect(verifyReceipt('token')).rejects.toMatchObject({ code: 'upstreamTimeout' });
  });
});
