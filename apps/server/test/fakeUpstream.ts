import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

interface RecordedRequest {
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
  isClosed: boolean;
}

/** `hang` never responds. `reset` destroys the connection. A string `body` is sent as is, any other as JSON. */
export type FakeResponse = { status?: number; body: unknown } | 'hang' | 'reset';

/** Starts a loopback HTTP server that records each request. It stops when the current test ends. */
export async function startFakeUpstream(fakeResponse: FakeResponse) {
  const requests: RecordedRequest[] = [];
  const server = createServer(async (request, response) => {
    const url = new URL(request.url ?? '/', 'http://127.0.0.1');
    const recorded = { url, headers: request.headers, body: await text(request), isClosed: false };
    requests.push(recorded);
    response.on('close', () => (recorded.isClosed = true));

    if (fakeResponse === 'hang') return;
    if (fakeResponse === 'reset') return response.destroy();
    const { status = 200, body } = fakeResponse;
    response.writeHead(status, {
      'Content-Type': typeof body === 'string' ? 'text/html' : 'application/json',
    });
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  server.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests };
}
