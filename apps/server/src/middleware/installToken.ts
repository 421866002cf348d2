import type { Context } from 'hono';
import { ApiError } from '../errors';

const BEARER_UUID_PATTERN = /^Bearer ([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/i;

/** The token is a UUID that the phone generated. It is a rate-limit key, and proves no identity. */
export function readInstallToken(context: Context): string {
  const token = BEARER_UUID_PATTERN.exec(context.req.header('Authorization') ?? '')?.[1];
  if (token === undefined) {
    context.header('WWW-Authenticate', 'Bearer');
    throw new ApiError('unauthorized', 'The Authorization header must be "Bearer <UUID>".');
  }
  return token;
}
