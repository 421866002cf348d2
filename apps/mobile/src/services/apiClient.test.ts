import { inspect } from 'node:util';
import { describe, expect, it, vi } from 'vitest';
import { startFakeUpstream, type FakeResponse } from '../../../server/test/fakeUpstream';
import { createMemoryTokenStore, createTestApiClient } from '../../test/testApiClient';
import { ApiRequestError } from './apiClient';

describe('the install token', () => {
  it('is created once for concurrent first requests', async () => {
    const { url, requests } = await startFakeUpstream({ body: {} });
    const tokenStore = createMemoryTokenStore();
    const client = createTestApiClient(url, tokenStore);
    await Promise.all([client.get('/'), client.get('/')]);
    const expectedHeader = `Bearer ${await tokenStore.getToken()}`;
    expect(requests.map(({ headers }) => headers.authorization)).toEqual([expectedHeader, expectedHeader]);
  });

  it('is reused from the token store', async () => {
    const { url, requests } = await startFakeUpstream({ body: {} });
    const tokenStore = createMemoryTokenStore();
    await tokenStore.setToken('stored-token');
    await createTestApiClient(url, tokenStore).get('/');
    expect(requests[0]?.headers.authorization).toBe('Bearer stored-token');
  });

  it('is read again after the token store fails', async () => {
    const { url } = await startFakeUpstream({ body: {} });
    const tokenStore = createMemoryTokenStore();
    vi.spyOn(tokenStore, 'getToken').mockRejectedValueOnce(new Error('keychain locked'));
    const client = createTestApiClient(url, tokenStore);
    await expect(client.get('/')).rejects.toThrow('keychain locked');
    expect((await client.get('/')).status).toBe(200);
  });
});

describe('a failed request', () => {
  it.each<[string, string, FakeResponse]>([
    ['an API error', 'rateLimited', { status: 429, body: { error: { code: 'rateLimited', message: '' } } }],
    ['an error page from a proxy', 'unreachable', { status: 502, body: 'Bad Gateway' }],
    ['a reset connection', 'unreachable', 'reset'],
  ])('reports %s as %s', async (_description, code, response) => {
    const { url } = await startFakeUpstream(response);
    await expect(createTestApiClient(url).get('/')).rejects.toMatchObject({ code });
  });

  it('reports a hang as a timeout', async () => {
    const { url } = await startFakeUpstream('hang');
    await expect(createTestApiClient(url).get('/', { timeout: 20 })).rejects.toMatchObject({
      code: 'timeout',
    });
  });

  it('keeps the request body and the token out of its error', async () => {
    const { url } = await startFakeUpstream('reset');
    const request = createTestApiClient(url).post('/brief', { name: 'Amitriptyline' });
    const error = await request.catch((rejection: unknown) => rejection);
    expect(error).toBeInstanceOf(ApiRequestError);
    expect(inspect(error, { depth: null })).not.toMatch(/Amitriptyline|Bearer/);
  });
});
