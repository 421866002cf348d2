import { errorResponseSchema } from '@quiltday/contracts/errors';
import { listDays } from '@quiltday/core/calendar/day';
import { createBriefRecords } from '@quiltday/core/test/periodRecords';
import type { Hono } from 'hono';
import { pino } from 'pino';
import { onTestFinished, vi } from 'vitest';
import { createApp } from '../src/app';
import { startHttpServer } from '../src/httpServer';
import { DEFAULT_LIMITS, type Limits } from '../src/limits';
import type { GenerateBrief } from '../src/providers/briefProvider';
import type { VerifyReceipt } from '../src/providers/receiptVerifier';
import type { WeatherProvider } from '../src/providers/weatherProvider';

export const INSTALL_TOKEN = '5f0c1d1e-7b0a-4c58-9d57-0e6a4b3c2d1f';
export const CLIENT_ADDRESS = '203.0.113.7';
export const PRESSURE_PATH = '/pressure?lat=53.8&lon=-1.5';
export const PROOF = { store: 'google', purchaseToken: 'secret-purchase-token' } as const;
export const SUBSCRIPTION = { id: 'google:first', expires: Date.parse('2028-01-01') };
export const BRIEF_REQUEST = { proof: PROOF, records: createBriefRecords() };
export const BRIEF = {
  summary: 'Pain averaged 4.5 over 28 days.',
  questions: ['Is 25 mg right?'],
  changes: [],
};
export const CITY = {
  id: 1,
  name: 'Leeds',
  region: 'England',
  country: 'United Kingdom',
  lat: 53.8,
  lon: -1.55,
};
export const REQUEST_HEADERS = {
  Authorization: `Bearer ${INSTALL_TOKEN}`,
  'Content-Type': 'application/json',
};

export const PRESSURE_DAYS = listDays({ start: '2027-01-01', end: '2027-01-14' }).map((date) => ({
  date,
  minHpa: 1004,
  maxHpa: 1016,
  swingHpa: 12,
}));

/** The real app over stub providers that succeed, with its clock at noon UTC on 8 January 2027. */
export function createTestApp(limits: Partial<Limits> = {}) {
  const state = { time: Date.parse('2027-01-08T12:00Z'), clientAddress: CLIENT_ADDRESS };
  const logLines: string[] = [];
  const fetchPressure = vi.fn<WeatherProvider['fetchPressure']>(async () => ({
    timeZone: 'Europe/London',
    days: PRESSURE_DAYS,
  }));
  const searchCities = vi.fn<WeatherProvider['searchCities']>(async () => [CITY]);
  const verifyReceipt = vi.fn<VerifyReceipt>(async () => SUBSCRIPTION);
  const generateBrief = vi.fn<GenerateBrief>(async () => ({ kind: 'complete', text: JSON.stringify(BRIEF) }));

  const app = createApp({
    weather: { fetchPressure, searchCities },
    verifyReceipt,
    generateBrief,
    logger: pino({ base: null, timestamp: false }, { write: (line) => logLines.push(line) }),
    limits: { ...DEFAULT_LIMITS, ...limits },
    getTime: () => state.time,
    getClientAddress: () => state.clientAddress,
  });

  return {
    app,
    state,
    logLines,
    fetchPressure,
    searchCities,
    verifyReceipt,
    generateBrief,
    sendGet: (path: string, headers: Record<string, string> = {}) =>
      app.request(path, { headers: { ...REQUEST_HEADERS, ...headers } }),
    /** A string `body` is sent as is, any other as JSON. */
    sendPost: (path: string, body: unknown) =>
      app.request(path, {
        method: 'POST',
        headers: REQUEST_HEADERS,
        body: typeof body === 'string' ? body : JSON.stringify(body),
      }),
  };
}

/** The status and error code of `response`. Throws unless its body has the API's error format. */
export async function readError(response: Response) {
  return [response.status, errorResponseSchema.parse(await response.json()).error.code];
}

/** Serves `app` on loopback until the current test ends, and returns its base URL. */
export async function serveTestApp(app: Hono) {
  const server = await startHttpServer(app, { host: '127.0.0.1', port: 0, shutdownTimeoutMs: 0 });
  onTestFinished(server.close);
  return `http://127.0.0.1:${server.port}`;
}
