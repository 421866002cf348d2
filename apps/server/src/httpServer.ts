import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

/** The time that a client has to send its headers and body. */
const REQUEST_TIMEOUT_MS = 20_000;

const IDLE_CHECK_INTERVAL_MS = 100;

interface HttpServerOptions {
  host: string;
  /** 0 selects a free port. */
  port: number;
  shutdownTimeoutMs: number;
}

export interface HttpServer {
  port: number;
  /** Refuses new connections, and waits up to `shutdownTimeoutMs` for requests in flight. */
  close: () => Promise<void>;
}

async function closeServer(server: Server, timeoutMs: number): Promise<void> {
  server.close();
  // A keep-alive connection that was busy during `close` stays open after its response.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => server.closeAllConnections(), timeoutMs);
  await once(server, 'close');
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}

export async function startHttpServer(app: Hono, options: HttpServerOptions): Promise<HttpServer> {
  const handleRequest = getRequestListener(app.fetch);
  const server = createServer({ requestTimeout: REQUEST_TIMEOUT_MS }, (request, response) => {
    void handleRequest(request, response);
  });
  server.listen(options.port, options.host);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    close: () => closeServer(server, options.shutdownTimeoutMs),
  };
}
