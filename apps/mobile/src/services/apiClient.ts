import { errorResponseSchema, type ErrorCode } from '@quiltday/contracts/errors';
import axios, { AxiosError, isAxiosError, type AxiosInstance } from 'axios';
import type { TokenStore } from '../types/tokenStore';

const DEFAULT_TIMEOUT_MS = 10_000;

/** The server's error code, or the reason why no response from the server arrived. */
type ApiFailureCode = ErrorCode | 'timeout' | 'cancelled' | 'unreachable';

/** Replaces AxiosError, whose `config` holds the install token and the request body. */
export class ApiRequestError extends Error {
  override name = 'ApiRequestError';
  readonly code: ApiFailureCode;

  constructor(code: ApiFailureCode) {
    super(`API request failed with code "${code}"`);
    this.code = code;
  }
}

interface ApiClientOptions {
  baseUrl: string;
  tokenStore: TokenStore;
  /** Returns a random UUID. */
  createId: () => string;
}

function getFailureCode(error: AxiosError): ApiFailureCode {
  if (error.code === AxiosError.ETIMEDOUT) return 'timeout';
  if (error.code === AxiosError.ERR_CANCELED) return 'cancelled';
  // A response with any other body came from a proxy or a captive portal.
  const body = errorResponseSchema.safeParse(error.response?.data);
  return body.success ? body.data.error.code : 'unreachable';
}

/** An axios instance that sends the install token as a bearer and rejects with ApiRequestError. */
export function createApiClient({ baseUrl, tokenStore, createId }: ApiClientOptions): AxiosInstance {
  let installToken: Promise<string> | null = null;

  async function loadOrCreateToken(): Promise<string> {
    const storedToken = await tokenStore.getToken();
    if (storedToken !== null) return storedToken;
    const token = createId();
    await tokenStore.setToken(token);
    return token;
  }

  // Concurrent first requests share one promise, and so one token. A failure is not cached.
  function getInstallToken(): Promise<string> {
    installToken ??= loadOrCreateToken().catch((error: unknown) => {
      installToken = null;
      throw error;
    });
    return installToken;
  }

  const client = axios.create({
    baseURL: baseUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    // Reports a timeout as ETIMEDOUT. The default, ECONNABORTED, is shared with aborted requests.
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.request.use(async (config) => {
    config.headers.setAuthorization(`Bearer ${await getInstallToken()}`);
    return config;
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    throw isAxiosError(error) ? new ApiRequestError(getFailureCode(error)) : error;
  });
  return client;
}
