import { verifySubscriptionRequestSchema } from '@quiltday/contracts/subscription';
import { PRODUCT_IDS } from '@quiltday/core/subscription/products';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { onTestFinished, vi } from 'vitest';
import type { NativeBilling, NativeOffer, NativePurchase } from '../modules/quiltday-billing';
import { createStoreBilling } from '../src/services/storeBilling';
import { createTestApiClient } from './testApiClient';

export const EXPIRES = Date.parse('2027-02-07T20:00Z');

const MONTHLY_OFFER = { productId: PRODUCT_IDS.monthly, priceText: '£4.99' };

export const NATIVE_OFFERS = {
  monthly: { ...MONTHLY_OFFER, offerToken: 'monthly', introductoryPhases: [] },
  trial: { ...MONTHLY_OFFER, offerToken: 'trial', introductoryPhases: [{ isFree: true, isoPeriod: 'P1M' }] },
  yearly: {
    productId: PRODUCT_IDS.yearly,
    priceText: '£39.99',
    offerToken: 'yearly',
    introductoryPhases: [],
  },
} satisfies Record<string, NativeOffer>;

/** By default a paid, unfinished monthly purchase that the test server verifies until `EXPIRES`. */
export function createNativePurchase({
  id = 'valid',
  ...overrides
}: Partial<NativePurchase> = {}): NativePurchase {
  const proof = { store: 'google', purchaseToken: id } as const;
  return { id, productId: PRODUCT_IDS.monthly, proof, state: 'current', isFinished: false, ...overrides };
}

/** A loopback server for `POST /subscription/verify` that closes when the test ends. */
async function startVerifyServer() {
  const state = {
    expiriesByToken: new Map([['valid', EXPIRES]]),
    failure: null as { status: number; body: string } | null,
    requestCount: 0,
  };
  const server = createServer(async (request, response) => {
    state.requestCount += 1;
    if (request.url !== '/subscription/verify') return response.writeHead(404).end();
    if (state.failure !== null) return response.writeHead(state.failure.status).end(state.failure.body);
    const { proof } = verifySubscriptionRequestSchema.parse(await json(request));
    const token = proof.store === 'google' ? proof.purchaseToken : proof.signedTransaction;
    const expires = state.expiriesByToken.get(token) ?? null;
    return response.end(JSON.stringify({ isPro: expires !== null, expires }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return { state, baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}` };
}

/** The real Billing adapter and API client, over a stand-in for the native module. */
export async function createTestBilling(purchases: NativePurchase[] = []) {
  const account = { purchases };
  const listeners = new Set<() => void>();
  const nativeBilling = {
    listOffers: vi.fn<NativeBilling['listOffers']>(async () => Object.values(NATIVE_OFFERS)),
    listPurchases: vi.fn(async () => account.purchases),
    purchase: vi.fn<NativeBilling['purchase']>(async (productId) => {
      account.purchases = [createNativePurchase({ productId })];
      return { outcome: 'completed', purchases: account.purchases };
    }),
    finishPurchase: vi.fn(async (id: string) => {
      account.purchases = account.purchases.map((purchase) =>
        purchase.id === id ? { ...purchase, isFinished: true } : purchase,
      );
    }),
    syncPurchases: vi.fn<NativeBilling['syncPurchases']>(async () => 'completed'),
    openManagement: vi.fn(async () => {}),
    addListener: (_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    },
  } satisfies NativeBilling;

  const { state: server, baseUrl } = await startVerifyServer();

  return {
    billing: createStoreBilling(nativeBilling, createTestApiClient(baseUrl)),
    nativeBilling,
    account,
    server,
    emitPurchasesChanged: () => listeners.forEach((listener) => listener()),
  };
}
