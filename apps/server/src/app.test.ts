import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { BRIEF_REQUEST, createTestApp, PRESSURE_PATH, PROOF, readError } from '../test/testApp';

const TWO_A_MINUTE = { requestCount: 2, windowSeconds: 60 };

function createNewTokenHeader() {
  return { Authorization: `Bearer ${randomUUID()}` };
}

describe('the app', () => {
  it('answers the health check with no token and no rate limit', async () => {
    const { app } = createTestApp({ perAddress: TWO_A_MINUTE });
    const responses = await Promise.all([1, 2, 3].map(() => app.request('/health')));
    expect(responses.map((response) => response.status)).toEqual([200, 200, 200]);
  });

  it.each(['', 'Bearer', 'Bearer not-a-uuid', `Basic ${randomUUID()}`])(
    'rejects malformed Authorization header %#',
    async (header) => {
      const response = await createTestApp().sendGet(PRESSURE_PATH, { Authorization: header });
      expect(await readError(response)).toEqual([401, 'unauthorized']);
    },
  );

  it('reports an unknown route in the error format', async () => {
    expect(await readError(await createTestApp().sendGet('/unknown'))).toEqual([404, 'notFound']);
  });

  it('hides the message of an unexpected error', async () => {
    const { sendGet, fetchPressure } = createTestApp();
    fetchPressure.mockRejectedValue(new TypeError('secret detail'));
    const response = await sendGet(PRESSURE_PATH);
    expect(await response.clone().text()).not.toContain('secret detail');
    expect(await readError(response)).toEqual([500, 'internalError']);
  });

  it('forbids HTTP caching', async () => {
    const response = await createTestApp().sendGet(PRESSURE_PATH);
    expect(response.headers.get('Cache-Control')).toBe('no-store');
  });
});

describe.each([
  ['/events', { name: 'appOpened' }, 256],
  ['/subscription/verify', { proof: PROOF }, 16_384],
  ['/brief', BRIEF_REQUEST, 131_072],
])('the body of POST %s', (path, validBody, maxBytes) => {
  it(`is accepted at ${maxBytes} bytes`, async () => {
    const response = await createTestApp().sendPost(path, JSON.stringify(validBody).padEnd(maxBytes));
    expect(response.ok).toBe(true);
  });

  it(`is rejected at ${maxBytes + 1} bytes`, async () => {
    const response = await createTestApp().sendPost(path, JSON.stringify(validBody).padEnd(maxBytes + 1));
    expect(await readError(response)).toEqual([413, 'payloadTooLarge']);
  });

  it.each(['', '{"name":', 'null', '[]', '{}'])('is rejected when it is %j', async (body) => {
    expect(await readError(await createTestApp().sendPost(path, body))).toEqual([400, 'invalidRequest']);
  });

  it('is rejected when it has an extra field', async () => {
    const response = await createTestApp().sendPost(path, { ...validBody, note: 'free text' });
    expect(await readError(response)).toEqual([400, 'invalidRequest']);
  });
});

describe('rate limits', () => {
  it('allow a token its limit and reject the next request', async () => {
    const { sendGet } = createTestApp({ perToken: TWO_A_MINUTE });
    await sendGet(PRESSURE_PATH);
    expect((await sendGet(PRESSURE_PATH)).status).toBe(200);
    expect(await readError(await sendGet(PRESSURE_PATH))).toEqual([429, 'rateLimited']);
  });

  it('state when to retry', async () => {
    const { sendGet } = createTestApp({ perToken: { requestCount: 0, windowSeconds: 60 } });
    expect((await sendGet(PRESSURE_PATH)).headers.get('Retry-After')).toBe('60');
  });

  it('count each token separately', async () => {
    const { sendGet } = createTestApp({ perToken: TWO_A_MINUTE });
    await Promise.all([1, 2, 3].map(() => sendGet(PRESSURE_PATH)));
    expect((await sendGet(PRESSURE_PATH, createNewTokenHeader())).status).toBe(200);
  });

  it('reject an address that sends a new token with each request', async () => {
    const { sendGet } = createTestApp({ perAddress: TWO_A_MINUTE });
    const responses = await Promise.all([1, 2, 3].map(() => sendGet(PRESSURE_PATH, createNewTokenHeader())));
    expect(responses.map((response) => response.status)).toEqual([200, 200, 429]);
  });

  it('count each address separately', async () => {
    const { sendGet, state } = createTestApp({ perAddress: TWO_A_MINUTE });
    await Promise.all([1, 2, 3].map(() => sendGet(PRESSURE_PATH)));
    state.clientAddress = '203.0.113.8';
    expect((await sendGet(PRESSURE_PATH)).status).toBe(200);
  });
});
