import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startFakeUpstream } from '../test/fakeUpstream';
import { PRESSURE_PATH, REQUEST_HEADERS } from '../test/testApp';
import { createTestEnvironment } from '../test/testEnvironment';

const MAIN_PATH = fileURLToPath(new URL('main.ts', import.meta.url));

function spawnServer(environment: Record<string, string>) {
  const serverProcess = spawn(process.execPath, ['--import', 'tsx', MAIN_PATH], { env: environment });
  onTestFinished(() => void serverProcess.kill('SIGKILL'));
  return serverProcess;
}

async function startServer() {
  const time = Array.from({ length: 72 }, (_, hour) => Math.floor(Date.now() / 1000) + hour * 3600);
  const hourly = { time, pressure_msl: time.map(() => 1010) };
  const upstream = await startFakeUpstream({ body: { timezone: 'UTC', hourly } });
  const serverProcess = spawnServer(createTestEnvironment(upstream.url));
  const [firstLine] = await once(createInterface(serverProcess.stdout), 'line');
  return { serverProcess, url: `http://127.0.0.1:${JSON.parse(firstLine).port}`, upstream };
}

describe('the server process', { timeout: 60_000 }, () => {
  it('names a missing setting and exits with code 1', async () => {
    const upstream = await startFakeUpstream('hang');
    const serverProcess = spawnServer({ ...createTestEnvironment(upstream.url), BRIEF_API_KEY: '' });
    const [stderr, [exitCode]] = await Promise.all([text(serverProcess.stderr), once(serverProcess, 'exit')]);
    expect(stderr).toContain('BRIEF_API_KEY: is not set');
    expect(exitCode).toBe(1);
  });

  it('serves cached pressure from the configured provider', async () => {
    const { url, upstream } = await startServer();
    await fetch(`${url}${PRESSURE_PATH}`, { headers: REQUEST_HEADERS });
    const response = await fetch(`${url}${PRESSURE_PATH}`, { headers: REQUEST_HEADERS });
    expect((await response.json()).days[0]).toMatchObject({ minHpa: 1010 });
    expect(upstream.requests.map((request) => request.url.searchParams.get('apikey'))).toEqual([
      'test-weather-key',
    ]);
  });

  it('exits with code 0 on SIGTERM', async () => {
    const { serverProcess } = await startServer();
    serverProcess.kill('SIGTERM');
    expect(await once(serverProcess, 'exit')).toEqual([0, null]);
  });
});
