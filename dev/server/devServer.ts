import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createDevApi } from './api/devApi';
import { createPdfRoute } from './pdfRoute';

const EXPORT_DIRECTORY = fileURLToPath(new URL('../dist', import.meta.url));
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

export function createDevServer(): Hono {
  const app = new Hono();
  app.use(cors({ origin: (origin) => (LOOPBACK_ORIGIN.test(origin) ? origin : null) }));
  app.route('/api', createDevApi());
  app.route('/dev/pdf', createPdfRoute());
  if (existsSync(EXPORT_DIRECTORY)) app.use(serveStatic({ root: EXPORT_DIRECTORY }));
  return app;
}
