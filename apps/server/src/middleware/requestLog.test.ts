import { describe, expect, it } from 'vitest';
import {
  BRIEF,
  BRIEF_REQUEST,
  CLIENT_ADDRESS,
  createTestApp,
  INSTALL_TOKEN,
  PRESSURE_PATH,
  PROOF,
} from '../../test/testApp';
import { UpstreamError } from '../errors';

const PRIVATE_VALUES = [
  '53.8',
  '-1.5',
  'Leeds',
  'Amitriptyline',
  BRIEF.summary,
  PROOF.purchaseToken,
  INSTALL_TOKEN,
  CLIENT_ADDRESS,
];

async function sendPrivateRequests({ sendGet, sendPost }: ReturnType<typeof createTestApp>) {
  const responses = await Promise.all([
    sendGet(PRESSURE_PATH, { 'X-Request-Id': INSTALL_TOKEN }),
    sendGet('/cities?name=Leeds'),
    sendPost('/subscription/verify', { proof: PROOF }),
    sendPost('/brief', BRIEF_REQUEST),
    sendPost('/brief', '{"Amitriptyline'),
    sendPost('/events', { name: 'Amitriptyline' }),
    sendGet('/Leeds/53.8'),
  ]);
  return responses.map((response) => response.status);
}

function findPrivateValues(logLines: string[]) {
  return PRIVATE_VALUES.filter((value) => logLines.some((line) => line.includes(value)));
}

describe('the request log', () => {
  it('holds the request id, route, status and duration', async () => {
    const { sendGet, logLines } = createTestApp();
    const response = await sendGet(PRESSURE_PATH);
    expect(logLines.map((line) => JSON.parse(line))).toEqual([
      {
        level: 30,
        msg: 'request',
        requestId: response.headers.get('X-Request-Id'),
        route: '/pressure',
        status: 200,
        durationMs: expect.any(Number),
      },
    ]);
  });

  it('adds the error class and upstream status of a failure', async () => {
    const { sendGet, fetchPressure, logLines } = createTestApp();
    fetchPressure.mockRejectedValue(new UpstreamError('Open-Meteo', 429));
    await sendGet(PRESSURE_PATH);
    expect(logLines.map((line) => JSON.parse(line))).toMatchObject([
      { level: 50, status: 503, errorClass: 'UpstreamError', upstreamStatus: 429 },
    ]);
  });

  it('holds no coordinates, tokens, addresses or bodies', async () => {
    const testApp = createTestApp();
    expect(await sendPrivateRequests(testApp)).toEqual([200, 200, 200, 200, 400, 400, 404]);
    expect(testApp.logLines).toHaveLength(7);
    expect(findPrivateValues(testApp.logLines)).toEqual([]);
  });

  it('holds none of them when a provider error quotes them', async () => {
    const testApp = createTestApp();
    const error = Object.assign(new Error(PRIVATE_VALUES.join(' ')), { config: PRIVATE_VALUES });
    const { fetchPressure, searchCities, verifyReceipt } = testApp;
    for (const provider of [fetchPressure, searchCities, verifyReceipt]) provider.mockRejectedValue(error);

    expect(await sendPrivateRequests(testApp)).toEqual([500, 500, 500, 500, 400, 400, 404]);
    expect(testApp.logLines).toHaveLength(7);
    expect(findPrivateValues(testApp.logLines)).toEqual([]);
  });
});
