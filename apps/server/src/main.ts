import { once } from 'node:events';
import { pino } from 'pino';
import { createApp } from './app';
import { getClientAddress } from './clientAddress';
import { parseConfig, type Config } from './config';
import { createProviders } from './createProviders';
import { startHttpServer } from './httpServer';
import { DEFAULT_LIMITS } from './limits';

// Long enough for a brief that is in flight to finish.
const SHUTDOWN_TIMEOUT_MS = DEFAULT_LIMITS.briefTimeoutMs + 3000;

async function runServer(config: Config): Promise<void> {
  const logger = pino();
  const app = createApp({
    ...createProviders(config, Date.now),
    logger,
    limits: DEFAULT_LIMITS,
    getTime: Date.now,
    getClientAddress: (context) => getClientAddress(context, config.TRUSTED_PROXY_COUNT),
  });
  const server = await startHttpServer(app, {
    host: config.HOST,
    port: config.PORT,
    shutdownTimeoutMs: SHUTDOWN_TIMEOUT_MS,
  });
  const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info({ port: server.port }, 'listening');

  await shutdownSignal;
  await server.close();
  logger.info('stopped');
}

const configResult = parseConfig(process.env);
if (configResult.kind === 'valid') {
  await runServer(configResult.config);
} else {
  const lines = [
    'The server configuration is invalid. See apps/server/.env.example.',
    ...configResult.problems,
  ];
  process.stderr.write(`${lines.join('\n  ')}\n`);
  process.exitCode = 1;
}
