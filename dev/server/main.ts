// Serves the real API with stand-in providers, the PDF stand-in and, once exported, the web build.
import { serve } from '@hono/node-server';
import { createDevServer } from './devServer';

const HOSTNAME = '127.0.0.1';
const DEFAULT_PORT = 8787;

serve(
  {
    fetch: createDevServer().fetch,
    hostname: HOSTNAME,
    port: Number(process.env.DEV_SERVER_PORT ?? DEFAULT_PORT),
  },
  ({ port }) => console.log(`Dev API listening on http://${HOSTNAME}:${port}/api`),
);
