import type { Instant } from '@quiltday/core/calendar/wallClock';
import { Hono, type Context } from 'hono';
import type { Logger } from 'pino';
import { ApiError, createErrorResponse } from './errors';
import type { Limits } from './limits';
import { limitClientRequests } from './middleware/rateLimit';
import { logRequests } from './middleware/requestLog';
import type { GenerateBrief } from './providers/briefProvider';
import type { VerifyReceipt } from './providers/receiptVerifier';
import type { WeatherProvider } from './providers/weatherProvider';
import { createBriefRoutes } from './routes/brief';
import { createEventRoutes } from './routes/events';
import { createSubscriptionRoutes } from './routes/subscription';
import { createWeatherRoutes } from './routes/weather';

export interface Providers {
  weather: WeatherProvider;
  verifyReceipt: VerifyReceipt;
  generateBrief: GenerateBrief;
}

interface AppOptions extends Providers {
  logger: Logger;
  limits: Limits;
  getTime: () => Instant;
  getClientAddress: (context: Context) => string;
}

export function createApp(options: AppOptions): Hono {
  const app = new Hono();
  app.onError(createErrorResponse);
  app.notFound((context) => createErrorResponse(new ApiError('notFound', 'No such route.'), context));

  // Registered before the middleware, so that a load balancer's probes are neither limited nor logged.
  app.get('/health', (context) => context.json({ status: 'ok' }));

  app.use(logRequests(options.logger));
  app.use((context, next) => {
    // A phone's HTTP cache would keep URLs that hold coordinates, and Erase cannot clear it.
    context.header('Cache-Control', 'no-store');
    return next();
  });
  app.use(limitClientRequests(options.limits, options.getClientAddress));

  app.route('/', createWeatherRoutes(options));
  app.route('/', createEventRoutes(options));
  app.route('/', createSubscriptionRoutes(options));
  app.route('/', createBriefRoutes(options));
  return app;
}
