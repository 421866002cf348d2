import type { Instant } from '@quiltday/core/calendar/wallClock';
import { createApiClient } from '@quiltday/mobile/src/services/apiClient';
import { getAdapter, isAxiosError, type AxiosAdapter } from 'axios';
import { DEV_HEADERS, type BriefFault, type ServerFault } from './devApiHeaders';
import { devClock } from './devClock';
import { createDevState } from './devState';
import { devTokenStore } from './devTokenStore';

const MAX_LOG_ENTRY_COUNT = 100;

export interface NetworkLogEntry {
  id: string;
  sentAt: Instant;
  method: string;
  path: string;
  /** Set for analytics events only. Other bodies and queries hold health data or coordinates. */
  eventBody: string | null;
  status: number | 'pending' | 'failed';
}

export const serverFault = createDevState<ServerFault>('serverFault', 'none');
export const briefFault = createDevState<BriefFault>('briefFault', 'none');

/** Newest first. */
export const networkLog = createDevState<NetworkLogEntry[]>('networkLog', []);

function setLogStatus(id: string, status: NetworkLogEntry['status']): void {
  networkLog.set(networkLog.get().map((entry) => (entry.id === id ? { ...entry, status } : entry)));
}

function createLoggingAdapter(sendRequest: AxiosAdapter): AxiosAdapter {
  return async (config) => {
    const entry: NetworkLogEntry = {
      id: crypto.randomUUID(),
      sentAt: devClock.getTime(),
      method: (config.method ?? 'get').toUpperCase(),
      path: config.url ?? '/',
      eventBody: config.url === '/events' ? String(config.data) : null,
      status: 'pending',
    };
    networkLog.set([entry, ...networkLog.get()].slice(0, MAX_LOG_ENTRY_COUNT));
    try {
      const response = await sendRequest(config);
      setLogStatus(entry.id, response.status);
      return response;
    } catch (error) {
      setLogStatus(entry.id, isAxiosError(error) && error.response ? error.response.status : 'failed');
      throw error;
    }
  };
}

/** The real API client, plus the dev headers and the network log. */
export const devApiClient = createApiClient({
  baseUrl: process.env.EXPO_PUBLIC_API_URL ?? '/api',
  tokenStore: devTokenStore,
  createId: () => crypto.randomUUID(),
});

devApiClient.defaults.adapter = createLoggingAdapter(getAdapter(devApiClient.defaults.adapter));
devApiClient.interceptors.request.use((config) => {
  config.headers.set({
    [DEV_HEADERS.time]: String(devClock.getTime()),
    [DEV_HEADERS.timeZone]: Intl.DateTimeFormat().resolvedOptions().timeZone,
    [DEV_HEADERS.serverFault]: serverFault.get(),
    [DEV_HEADERS.briefFault]: briefFault.get(),
  });
  return config;
});
