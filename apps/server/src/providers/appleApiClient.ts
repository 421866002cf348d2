import { AppStoreServerAPIClient, type Environment } from '@apple/app-store-server-library';
import fetch, { type Response } from 'node-fetch';

export interface AppleCredentials {
  /** The In-App Purchase key, in PEM format. */
  privateKey: string;
  keyId: string;
  issuerId: string;
  bundleId: string;
}

/** Apple's client has a fixed address and no timeout; `makeFetchRequest` is its extension point for both. */
export class AppleApiClient extends AppStoreServerAPIClient {
  private readonly baseUrl: string;
  private readonly signal: AbortSignal;

  constructor(credentials: AppleCredentials, environment: Environment, baseUrl: string, signal: AbortSignal) {
    super(credentials.privateKey, credentials.keyId, credentials.issuerId, credentials.bundleId, environment);
    this.baseUrl = baseUrl;
    this.signal = signal;
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ): Promise<Response> {
    return fetch(`${this.baseUrl}${path}?${query.toString()}`, {
      method,
      body,
      headers,
      signal: this.signal,
    });
  }
}
