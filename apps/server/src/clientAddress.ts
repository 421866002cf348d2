import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import { expandIPv6 } from 'hono/utils/ipaddr';
import { isIPv4, isIPv6 } from 'node:net';

/** Null when `address` is not an IP address. An IPv6 client controls a whole /64, so that is its key. */
function toAddressKey(address: string): string | null {
  const unmappedAddress = address.replace(/^::ffff:/i, '');
  if (isIPv4(unmappedAddress)) return unmappedAddress;
  return isIPv6(address) ? expandIPv6(address).toLowerCase().split(':', 4).join(':') : null;
}

/**
 * The client's address as a rate-limit key. Each trusted proxy appends one entry to X-Forwarded-For, so the
 * entry `trustedProxyCount` from the end is the first that the client cannot forge.
 */
export function getClientAddress(context: Context, trustedProxyCount: number): string {
  const forwardedAddresses = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  const forwardedAddress = forwardedAddresses[forwardedAddresses.length - trustedProxyCount] ?? '';
  const socketAddress = getConnInfo(context).remote.address ?? '';
  return toAddressKey(forwardedAddress.trim()) ?? toAddressKey(socketAddress) ?? 'unknown';
}
