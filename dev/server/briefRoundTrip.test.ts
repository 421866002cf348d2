import { getRangeEndingOn } from '@quiltday/core/calendar/day';
import { loadReport } from '@quiltday/mobile/src/actions/appointment/loadReport';
import { requestBrief } from '@quiltday/mobile/src/actions/brief/requestBrief';
import { createHttpBriefService } from '@quiltday/mobile/src/services/httpBriefService';
import { createTestApiClient } from '@quiltday/mobile/test/testApiClient';
import { createTestReportContext } from '@quiltday/mobile/test/testReportContext';
import type { BriefCompletion } from '@quiltday/server/providers/briefProvider';
import { getBriefCredit } from '@quiltday/storage/queries/briefs';
import { describe, expect, it } from 'vitest';
import { startFakeUpstream, type FakeResponse } from '../../apps/server/test/fakeUpstream';
import { createTestApp, INSTALL_TOKEN, serveTestApp } from '../../apps/server/test/testApp';
import { insertSampleDiary } from '../samples/diary';

function createCompletion(summary: string): BriefCompletion {
  return { kind: 'complete', text: JSON.stringify({ summary, questions: [], changes: [] }) };
}

/** The phone's action and HTTP adapter, over real SQLite. */
async function createClient(baseUrl: string) {
  const tokenStore = { getToken: async () => INSTALL_TOKEN, setToken: async () => {} };
  const apiClient = createTestApiClient(baseUrl, tokenStore);
  const context = { ...(await createTestReportContext()), brief: createHttpBriefService(apiClient) };

  async function sendRequest() {
    const result = await requestBrief(context, await context.prepareRecords());
    const { remainingCount } = await context.store.read((db) => getBriefCredit(db, '2027-01'));
    return { ...result, remainingCount };
  }
  return { apiClient, context, sendRequest };
}

describe('a brief requested over HTTP', () => {
  it('is saved when its numbers come from the diary', async () => {
    const server = createTestApp();
    server.generateBrief.mockResolvedValue(createCompletion('Pain averaged 5.0 on 1 of 30 days.'));
    const { sendRequest } = await createClient(await serveTestApp(server.app));
    expect(await sendRequest()).toMatchObject({ kind: 'saved', remainingCount: 0 });
  });

  it("is prompted with the appointment screen's numbers", async () => {
    const server = createTestApp();
    const { context, sendRequest } = await createClient(await serveTestApp(server.app));
    await context.store.write((db) =>
      insertSampleDiary(db, getRangeEndingOn('2027-01-06', 120), context.createId),
    );
    const { summary } = await context.store.read((db) =>
      loadReport(db, 'last30Days', context.clock.getTime()),
    );
    await sendRequest();
    expect(summary.patterns).not.toEqual([]);
    expect(JSON.parse(server.generateBrief.mock.calls[0]![0].user)).toMatchObject({
      period: { daysLogged: summary.loggedDayCount, daysWithFilledValues: summary.filledDayCount },
      dailyMeans: summary.metrics.map(({ metric, current }) => ({ metric, wholePeriod: current })),
      flareDayCount: summary.flareDayCount,
      patternsInThePastYear: summary.patterns,
    });
  });

  it.each<[string, BriefCompletion, string]>([
    ['a refusal', { kind: 'refused' }, 'refused'],
    ['a cut-off answer', { kind: 'incomplete' }, 'invalidAnswer'],
    ['a malformed answer', { kind: 'complete', text: '{"summary":' }, 'invalidAnswer'],
    ['an invented figure', createCompletion('Pain averaged 6.3.'), 'invalidAnswer'],
  ])('keeps the credit after %s', async (_case, completion, reason) => {
    const server = createTestApp();
    server.generateBrief.mockResolvedValue(completion);
    const { sendRequest } = await createClient(await serveTestApp(server.app));
    expect(await sendRequest()).toEqual({ kind: 'failed', reason, remainingCount: 1 });
  });

  it('keeps the credit when the provider times out', async () => {
    const server = createTestApp({ briefTimeoutMs: 1 });
    server.generateBrief.mockReturnValue(new Promise(() => {}));
    const { sendRequest } = await createClient(await serveTestApp(server.app));
    expect(await sendRequest()).toEqual({ kind: 'failed', reason: 'timeout', remainingCount: 1 });
  });

  it('keeps the credit when the store does not confirm the subscription', async () => {
    const server = createTestApp();
    server.verifyReceipt.mockResolvedValue(null);
    const { sendRequest } = await createClient(await serveTestApp(server.app));
    expect(await sendRequest()).toEqual({ kind: 'failed', reason: 'notSubscribed', remainingCount: 1 });
  });

  it.each<[string, FakeResponse, string]>([
    ['a dropped connection', 'reset', 'unreachable'],
    ['a truncated response', { body: '{"summary":"Pain' }, 'invalidAnswer'],
    [
      'a provider outage',
      { status: 503, body: { error: { code: 'upstreamUnavailable', message: '' } } },
      'unavailable',
    ],
    [
      "the server's monthly cap",
      { status: 429, body: { error: { code: 'briefLimitReached', message: '' } } },
      'subscriptionLimit',
    ],
  ])('keeps the credit after %s', async (_case, response, reason) => {
    const { sendRequest } = await createClient((await startFakeUpstream(response)).url);
    expect(await sendRequest()).toEqual({ kind: 'failed', reason, remainingCount: 1 });
  });

  it('keeps the credit when the server does not respond within the 20 s timeout', async () => {
    const { apiClient, sendRequest } = await createClient((await startFakeUpstream('hang')).url);
    let configuredTimeoutMs;
    apiClient.interceptors.request.use((config) => {
      configuredTimeoutMs = config.timeout;
      return { ...config, timeout: 1 };
    });
    expect(await sendRequest()).toEqual({ kind: 'failed', reason: 'timeout', remainingCount: 1 });
    expect(configuredTimeoutMs).toBe(20_000);
  });
});
