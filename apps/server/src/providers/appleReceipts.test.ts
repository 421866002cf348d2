import { Status } from '@apple/app-store-server-library';
import { MS_PER_DAY } from '@quiltday/core/calendar/day';
import jsonwebtoken from 'jsonwebtoken';
import { describe, expect, it } from 'vitest';
import { createAppleSigner, generatePemKeyPair } from '../../test/appleSigner';
import { startFakeUpstream, type FakeResponse } from '../../test/fakeUpstream';
import { createAppleVerifier } from './appleReceipts';

const NOW = Date.parse('2027-01-08T12:00:00Z');
const NEXT_WEEK = NOW + 7 * MS_PER_DAY;
const YESTERDAY = NOW - MS_PER_DAY;

const apple = createAppleSigner();
const forger = createAppleSigner();
const apiKeys = generatePemKeyPair();

const TRANSACTION = {
  originalTransactionId: '1000',
  bundleId: 'com.example.app',
  environment: 'Production',
  productId: 'plus.monthly',
  signedDate: NOW,
  expiresDate: NEXT_WEEK,
};

function signTransaction(overrides: object = {}) {
  return apple.signPayload({ ...TRANSACTION, ...overrides });
}

function createStatusResponse(status: Status, signedTransactionInfo = signTransaction(), renewal = {}) {
  const signedRenewalInfo = apple.signPayload({ environment: 'Production', signedDate: NOW, ...renewal });
  return { body: { data: [{ lastTransactions: [{ status, signedTransactionInfo, signedRenewalInfo }] }] } };
}

async function startVerifier(
  response: FakeResponse = createStatusResponse(Status.ACTIVE),
  timeoutMs = 20_000,
) {
  const upstream = await startFakeUpstream(response);
  const verifyReceipt = createAppleVerifier({
    privateKey: apiKeys.privateKey,
    keyId: 'test-key-id',
    issuerId: 'test-issuer',
    bundleId: 'com.example.app',
    appId: 1,
    rootCertificate: apple.rootCertificate,
    enableOnlineChecks: false,
    productionUrl: `${upstream.url}/production`,
    sandboxUrl: `${upstream.url}/sandbox`,
    productIds: ['plus.monthly'],
    timeoutMs,
    getTime: () => NOW,
  });
  return { verifyReceipt, requests: upstream.requests };
}

describe('an Apple subscription is granted', () => {
  it('when the API reports it active', async () => {
    const { verifyReceipt } = await startVerifier();
    expect(await verifyReceipt(signTransaction())).toEqual({
      id: 'apple:Production:1000',
      expires: NEXT_WEEK,
    });
  });

  it('when the proof has expired but the subscription has renewed', async () => {
    const { verifyReceipt } = await startVerifier();
    const subscription = await verifyReceipt(signTransaction({ expiresDate: YESTERDAY }));
    expect(subscription?.expires).toBe(NEXT_WEEK);
  });

  it('until the end of a billing grace period', async () => {
    const expired = signTransaction({ expiresDate: YESTERDAY });
    const renewal = { gracePeriodExpiresDate: NEXT_WEEK };
    const { verifyReceipt } = await startVerifier(
      createStatusResponse(Status.BILLING_GRACE_PERIOD, expired, renewal),
    );
    expect((await verifyReceipt(expired))?.expires).toBe(NEXT_WEEK);
  });

  it('by the sandbox host for a sandbox purchase', async () => {
    const proof = signTransaction({ environment: 'Sandbox' });
    const { verifyReceipt, requests } = await startVerifier(createStatusResponse(Status.ACTIVE, proof));
    expect((await verifyReceipt(proof))?.id).toBe('apple:Sandbox:1000');
    expect(requests.map(({ url }) => url.pathname)).toEqual(['/sandbox/inApps/v1/subscriptions/1000']);
  });
});

describe('an Apple proof is refused without an API call', () => {
  const [header, , signature] = signTransaction().split('.');
  const [, alteredPayload] = signTransaction({ originalTransactionId: '2000' }).split('.');

  it.each([
    ['signed under another root', forger.signPayload(TRANSACTION)],
    ['altered after signing', `${header}.${alteredPayload}.${signature}`],
    ['not a JWS', 'receipt'],
    ['for another app', signTransaction({ bundleId: 'com.example.other' })],
    ['from the Xcode environment', signTransaction({ environment: 'Xcode' })],
    ['from the LocalTesting environment', signTransaction({ environment: 'LocalTesting' })],
  ])('when it is %s', async (_description, proof) => {
    const { verifyReceipt, requests } = await startVerifier();
    expect(await verifyReceipt(proof)).toBeNull();
    expect(requests).toEqual([]);
  });
});

describe('a validly signed Apple proof is refused', () => {
  it.each([
    ['expired', Status.EXPIRED, { expiresDate: YESTERDAY }],
    ['active but expiring at this instant', Status.ACTIVE, { expiresDate: NOW }],
    ['in billing retry', Status.BILLING_RETRY, { expiresDate: YESTERDAY }],
    ['refunded', Status.REVOKED, { revocationDate: YESTERDAY }],
    ['active with a revocation date', Status.ACTIVE, { revocationDate: YESTERDAY }],
    ['for another product', Status.ACTIVE, { productId: 'other.product' }],
  ])('when the subscription is %s', async (_description, status, overrides) => {
    const { verifyReceipt } = await startVerifier(createStatusResponse(status, signTransaction(overrides)));
    expect(await verifyReceipt(signTransaction())).toBeNull();
  });

  it('when the API does not know the transaction', async () => {
    const { verifyReceipt } = await startVerifier({ status: 404, body: { errorCode: 4040010 } });
    expect(await verifyReceipt(signTransaction())).toBeNull();
  });
});

describe('the App Store API call', () => {
  it('carries a token signed with the configured key', async () => {
    const { verifyReceipt, requests } = await startVerifier();
    await verifyReceipt(signTransaction());
    const token = requests[0]?.headers.authorization?.replace('Bearer ', '') ?? '';
    expect(jsonwebtoken.verify(token, apiKeys.publicKey)).toMatchObject({
      iss: 'test-issuer',
      bid: 'com.example.app',
    });
  });

  it.each<[string, FakeResponse]>([
    ['a rejected key', { status: 401, body: '' }],
    ['a rate limit', { status: 429, body: { errorCode: 4290000 } }],
    ['a retryable 404', { status: 404, body: { errorCode: 4040006 } }],
    ['a forged response', createStatusResponse(Status.ACTIVE, forger.signPayload(TRANSACTION))],
    ['a reset connection', 'reset'],
  ])('reports %s as unavailable, not as unsubscribed', async (_description, response) => {
    const { verifyReceipt } = await startVerifier(response);
    await expect(verifyReceipt(signTransaction())).rejects.toMatchObject({ code: 'upstreamUnavailable' });
  });

  it('times out when the API hangs', async () => {
    const { verifyReceipt } = await startVerifier('hang', 100);
    await expect(verifyReceipt(signTransaction())).rejects.toMatchObject({ code: 'upstreamTimeout' });
  });
});
