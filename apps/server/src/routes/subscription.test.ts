import { describe, expect, it } from 'vitest';
import { createTestApp, PROOF, readError, SUBSCRIPTION } from '../../test/testApp';
import { UpstreamError } from '../errors';
import { combineStoreVerifiers } from '../providers/receiptVerifier';

const PATH = '/subscription/verify';

describe('POST /subscription/verify', () => {
  it('returns the expiry of an active subscription', async () => {
    const response = await createTestApp().sendPost(PATH, { proof: PROOF });
    expect(await response.json()).toEqual({ isPro: true, expires: SUBSCRIPTION.expires });
  });

  it('returns isPro: false when the store refuses the proof', async () => {
    const { sendPost, verifyReceipt } = createTestApp();
    verifyReceipt.mockResolvedValue(null);
    const response = await sendPost(PATH, { proof: PROOF });
    expect(await response.json()).toEqual({ isPro: false, expires: null });
  });

  it('returns an error when the store is unreachable', async () => {
    const { sendPost, verifyReceipt } = createTestApp();
    verifyReceipt.mockRejectedValue(new UpstreamError('Google Play'));
    expect(await readError(await sendPost(PATH, { proof: PROOF }))).toEqual([503, 'upstreamUnavailable']);
  });

  it.each([
    [{ store: 'apple', signedTransaction: 'jws' }, 1],
    [{ store: 'google', purchaseToken: 'token' }, 2],
  ])('sends %o to the verifier of its store', async (proof, expires) => {
    const { sendPost, verifyReceipt } = createTestApp();
    verifyReceipt.mockImplementation(
      combineStoreVerifiers(
        async (id) => ({ id, expires: 1 }),
        async (id) => ({ id, expires: 2 }),
      ),
    );
    const response = await sendPost(PATH, { proof });
    expect(await response.json()).toEqual({ isPro: true, expires });
  });
});
