import type { Instant } from '@quiltday/core/calendar/wallClock';
import type { MiddlewareHandler } from 'hono';
import { AsyncLocalStorage } from 'node:async_hooks';
import {
  BRIEF_FAULTS,
  DEV_HEADERS,
  SERVER_FAULTS,
  type BriefFault,
  type ServerFault,
} from '../../services/devApiHeaders';

/** The clock and the dev panel's faults of the browser that sent the current request. */
interface BrowserState {
  time: Instant;
  timeZone: string;
  serverFault: ServerFault;
  briefFault: BriefFault;
}

const storage = new AsyncLocalStorage<BrowserState>();

export const provideBrowserState: MiddlewareHandler = ({ req: request }, next) => {
  const state: BrowserState = {
    time: Number(request.header(DEV_HEADERS.time) ?? Date.now()),
    timeZone: request.header(DEV_HEADERS.timeZone) ?? 'UTC',
    serverFault: SERVER_FAULTS.find((fault) => fault === request.header(DEV_HEADERS.serverFault)) ?? 'none',
    briefFault: BRIEF_FAULTS.find((fault) => fault === request.header(DEV_HEADERS.briefFault)) ?? 'none',
  };
  return storage.run(state, next);
};

export function getBrowserState(): BrowserState {
  const state = storage.getStore();
  if (state === undefined) throw new Error('getBrowserState was called outside provideBrowserState');
  return state;
}
