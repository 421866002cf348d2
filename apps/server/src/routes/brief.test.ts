import { buildBriefPrompt } from '@quiltday/core/report/brief/briefPrompt';
import { setTimeout as delay } from 'node:timers/promises';
import { describe, expect, it, vi } from 'vitest';
import {
  BRIEF,
  BRIEF_REQUEST,
  createTestApp,
  readError,
  REQUEST_HEADERS,
  serveTestApp,
  SUBSCRIPTION,
} from '../../test/testApp';
import { UpstreamError } from '../errors';
import type { Limits } from '../limits';
import type { GenerateBrief } from '../providers/briefProvider';

const WAIT_OPTIONS = { timeout: 10_000 };

const hangUntilAborted: GenerateBrief = (_prompt, signal) =>
  delay(60_000, { kind: 'incomplete' }, { signal });

function completeWith(text: string): GenerateBrief {
  return async () => ({ kind: 'complete', text });
}

function createBriefApp(limits?: Partial<Limits>) {
  const testApp = createTestApp(limits);
  return { ...testApp, requestBrief: () => testApp.sendPost('/brief', BRIEF_REQUEST) };
}

describe('POST /brief', () => {
  it('returns a brief whose numbers are all in the prompt', async () => {
    const response = await createBriefApp().requestBrief();
    expect(await response.json()).toEqual(BRIEF);
  });

  it('sends the provider only the prompt built from the records', async () => {
    const { requestBrief, generateBrief } = createBriefApp();
    await requestBrief();
    expect(generateBrief).toHaveBeenCalledWith(
      buildBriefPrompt(BRIEF_REQUEST.records),
      expect.any(AbortSignal),
    );
  });

  it('does not call the provider without an active subscription', async () => {
    const { requestBrief, verifyReceipt, generateBrief } = createBriefApp();
    verifyReceipt.mockResolvedValue(null);
    expect(await readError(await requestBrief())).toEqual([403, 'notSubscribed']);
    expect(generateBrief).not.toHaveBeenCalled();
  });

  it('counts receipt verification towards the timeout', async () => {
    const { requestBrief, verifyReceipt } = createBriefApp({ briefTimeoutMs: 20 });
    verifyReceipt.mockReturnValue(new Promise(() => {}));
    expect(await readError(await requestBrief())).toEqual([504, 'upstreamTimeout']);
  });

  it('aborts the provider call when the phone disconnects', async () => {
    const { app, generateBrief } = createBriefApp({ briefTimeoutMs: 60_000 });
    const phone = new AbortController();
    generateBrief.mockImplementation((prompt, signal) => {
      phone.abort();
      return hangUntilAborted(prompt, signal);
    });
    const request = { method: 'POST', headers: REQUEST_HEADERS, body: JSON.stringify(BRIEF_REQUEST) };
    await fetch(`${await serveTestApp(app)}/brief`, { ...request, signal: phone.signal }).catch(
      () => undefined,
    );
    await vi.waitFor(() => expect(generateBrief.mock.calls[0]?.[1].aborted).toBe(true), WAIT_OPTIONS);
  });
});

describe.each<[string, GenerateBrief, number, string]>([
  ['a refusal', async () => ({ kind: 'refused' }), 422, 'briefRefused'],
  ['a truncated output', async () => ({ kind: 'incomplete' }), 502, 'briefInvalid'],
  ['an output that is not JSON', completeWith('Here is your brief'), 502, 'briefInvalid'],
  ['an output with a missing field', completeWith('{"summary":"Stable."}'), 502, 'briefInvalid'],
  [
    'an invented number',
    completeWith(JSON.stringify({ ...BRIEF, changes: ['Up 37%.'] })),
    502,
    'briefInvalid',
  ],
  [
    'an unavailable provider',
    () => Promise.reject(new UpstreamError('Anthropic')),
    503,
    'upstreamUnavailable',
  ],
  ['a hang', hangUntilAborted, 504, 'upstreamTimeout'],
])('%s', (_description, generateFailure, expectedStatus, expectedCode) => {
  it(`is reported as ${expectedCode}`, async () => {
    const { requestBrief, generateBrief } = createBriefApp({ briefTimeoutMs: 20 });
    generateBrief.mockImplementationOnce(generateFailure);
    expect(await readError(await requestBrief())).toEqual([expectedStatus, expectedCode]);
  });

  it('does not consume the monthly quota', async () => {
    const { requestBrief, generateBrief } = createBriefApp({ briefTimeoutMs: 20, briefsPerMonth: 1 });
    generateBrief.mockImplementationOnce(generateFailure);
    await requestBrief();
    expect((await requestBrief()).status).toBe(200);
  });
});

describe('the brief quota', () => {
  it('allows three of four concurrent requests', async () => {
    const { requestBrief } = createBriefApp();
    const responses = await Promise.all([1, 2, 3, 4].map(requestBrief));
    const failures = responses.filter((response) => !response.ok);
    expect(await Promise.all(failures.map(readError))).toEqual([[429, 'briefLimitReached']]);
  });

  it.each([
    ['2027-01-31T23:59:59Z', 429],
    ['2027-02-01T00:00:00Z', 200],
  ])('once used in January, answers at %s with status %i', async (isoTime, expectedStatus) => {
    const { requestBrief, state } = createBriefApp({ briefsPerMonth: 1 });
    await requestBrief();
    state.time = Date.parse(isoTime);
    expect((await requestBrief()).status).toBe(expectedStatus);
  });

  it('counts each subscription separately', async () => {
    const { requestBrief, verifyReceipt } = createBriefApp({ briefsPerMonth: 1 });
    await requestBrief();
    verifyReceipt.mockResolvedValue({ ...SUBSCRIPTION, id: 'google:second' });
    expect((await requestBrief()).status).toBe(200);
  });

  it('limits failed attempts too', async () => {
    const briefAttemptsPerSubscription = { requestCount: 1, windowSeconds: 60 };
    const { requestBrief, generateBrief } = createBriefApp({ briefAttemptsPerSubscription });
    generateBrief.mockResolvedValue({ kind: 'refused' });
    await requestBrief();
    expect(await readError(await requestBrief())).toEqual([429, 'rateLimited']);
  });
});
