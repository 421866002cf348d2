import { Hono } from 'hono';
import { EventEmitter, once } from 'node:events';
import { describe, expect, it } from 'vitest';
import { startHttpServer } from './httpServer';

/** Starts a server and one request, whose handler responds only when `releaseHandler` is called. */
async function startPendingRequest(shutdownTimeoutMs: number) {
  const events = new EventEmitter();
  const app = new Hono().get('/', async (context) => {
    events.emit('received');
    await once(events, 'released');
    return context.text('done');
  });
  const server = await startHttpServer(app, { host: '127.0.0.1', port: 0, shutdownTimeoutMs });
  const responseText = fetch(`http://127.0.0.1:${server.port}`).then(
    (response) => response.text(),
    () => 'connection closed',
  );
  await once(events, 'received');
  return { server, responseText, releaseHandler: () => events.emit('released') };
}

describe('closing the HTTP server', () => {
  it('lets a request in flight finish', async () => {
    const { server, responseText, releaseHandler } = await startPendingRequest(60_000);
    const shutdown = server.close();
    releaseHandler();
    await shutdown;
    expect(await responseText).toBe('done');
  });

  it('drops a request that outlasts the shutdown timeout', async () => {
    const { server, responseText } = await startPendingRequest(1);
    await server.close();
    expect(await responseText).toBe('connection closed');
  });
});
