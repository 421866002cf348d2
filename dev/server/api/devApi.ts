import { createApp } from '@quiltday/server/app';
import { DEFAULT_LIMITS, type Limits } from '@quiltday/server/limits';
import { toActiveSubscription, type VerifyReceipt } from '@quiltday/server/providers/receiptVerifier';
import { Hono, type MiddlewareHandler } from 'hono';
import { setTimeout as delay } from 'node:timers/promises';
import { pino, type Logger } from 'pino';
import { parseDevProof } from '../../services/devProof';
import { getBrowserState, provideBrowserState } from './browserState';
import { cannedWeather } from './cannedWeather';
import { generateFixedBrief } from './fixedBrief';

const SLOW_FAULT_DELAY_MS = 4000;

const MAX_RATE_LIMIT = { requestCount: Number.MAX_SAFE_INTEGER, windowSeconds: 3600 };

/** The limiters still count each request. Parallel browser tests share one address, so none may trip. */
export const DEV_LIMITS: Limits = {
  ...DEFAULT_LIMITS,
  perAddress: MAX_RATE_LIMIT,
  perToken: MAX_RATE_LIMIT,
  briefAttemptsPerSubscription: MAX_RATE_LIMIT,
  briefsPerMonth: Number.MAX_SAFE_INTEGER,
};

const verifyDevReceipt: VerifyReceipt = (proof) => {
  const purchase = parseDevProof(proof);
  return Promise.resolve(
    purchase && toActiveSubscription(purchase.subscriptionId, [purchase.expires], getBrowserState().time),
  );
};

const applyServerFault: MiddlewareHandler = async (context, next) => {
  const { serverFault } = getBrowserState();
  // The response of a load balancer that has no server behind it.
  if (serverFault === 'down') return context.text('Bad Gateway', 502);
  if (serverFault === 'slow') await delay(SLOW_FAULT_DELAY_MS);
  return next();
};

/** The real app over stand-in providers. */
export function createDevApi(logger: Logger = pino({ level: 'error' })): Hono {
  const app = createApp({
    weather: cannedWeather,
    verifyReceipt: verifyDevReceipt,
    generateBrief: generateFixedBrief,
    logger,
    limits: DEV_LIMITS,
    getTime: () => getBrowserState().time,
    getClientAddress: () => '127.0.0.1',
  });
  return new Hono().use(provideBrowserState, applyServerFault).route('/', app);
}
