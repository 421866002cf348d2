import { createPeriodRecords } from '@quiltday/core/test/periodRecords';
import { Hono } from 'hono';
import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { describe, expect, it } from 'vitest';
import { DEV_HEADERS } from '../../services/devApiHeaders';
import { createDevProof } from '../../services/devProof';
import { createDevApi } from './devApi';
import { FIXED_BRIEF } from './fixedBrief';

const NOW = Date.parse('2027-01-07T20:00Z');
const PRESSURE_PATH = '/pressure?lat=53.8&lon=-1.5';
const BRIEF_REQUEST = { proof: createDevProof('subscription', NOW + 1), records: createPeriodRecords() };

const server = new Hono().route('/api', createDevApi(pino({ enabled: false })));

function sendRequest(path: string, headers: Record<string, string> = {}, body?: object) {
  return server.request(`/api${path}`, {
    method: body === undefined ? 'GET' : 'POST',
    body: JSON.stringify(body),
    headers: {
      Authorization: `Bearer ${randomUUID()}`,
      'Content-Type': 'application/json',
      [DEV_HEADERS.time]: String(NOW),
      ...headers,
    },
  });
}

async function fetchDaysAt(isoTime: string) {
  const response = await sendRequest(PRESSURE_PATH, { [DEV_HEADERS.time]: String(Date.parse(isoTime)) });
  return (await response.json()).days;
}

describe('the dev API', () => {
  it('answers concurrent browsers by their own clocks', async () => {
    const outlooks = await Promise.all([fetchDaysAt('2027-01-07T12:00Z'), fetchDaysAt('2030-06-01T12:00Z')]);
    expect(outlooks.map((days) => days[0].date)).toEqual(['2027-01-07', '2030-06-01']);
  });

  it('gives a date the same pressure whenever it is requested', async () => {
    const [, tomorrow] = await fetchDaysAt('2027-01-07T12:00Z');
    const [today] = await fetchDaysAt('2027-01-08T09:00Z');
    expect(today).toEqual(tomorrow);
  });

  it('is down only for the browser that sets the fault', async () => {
    const responses = await Promise.all([
      sendRequest(PRESSURE_PATH, { [DEV_HEADERS.serverFault]: 'down' }),
      sendRequest(PRESSURE_PATH),
    ]);
    expect(responses.map((response) => response.status)).toEqual([502, 200]);
  });

  it.each([
    [createDevProof('subscription', NOW + 1), true],
    [createDevProof('subscription', NOW), false],
    [{ store: 'google', purchaseToken: 'other' }, false],
  ])('verifies %o as isPro: %s', async (proof, isPro) => {
    const response = await sendRequest('/subscription/verify', {}, { proof });
    expect(await response.json()).toMatchObject({ isPro });
  });

  it('returns a fixed brief that passes the number check for an empty diary', async () => {
    const response = await sendRequest('/brief', {}, BRIEF_REQUEST);
    expect(await response.json()).toEqual(FIXED_BRIEF);
  });

  it.each([
    ['refusal', 'briefRefused'],
    ['truncated', 'briefInvalid'],
    ['malformed', 'briefInvalid'],
    ['inventedNumber', 'briefInvalid'],
  ])('turns the %s fault into %s', async (fault, code) => {
    const response = await sendRequest('/brief', { [DEV_HEADERS.briefFault]: fault }, BRIEF_REQUEST);
    expect(await response.json()).toMatchObject({ error: { code } });
  });
});
