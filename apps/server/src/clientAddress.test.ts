import { Hono } from 'hono';
import { describe, expect, it } from 'vitest';
import { serveTestApp } from '../test/testApp';
import { getClientAddress } from './clientAddress';

describe('getClientAddress', () => {
  it.each([
    ['ignores X-Forwarded-For with no trusted proxy', 0, '203.0.113.7', '127.0.0.1'],
    ['ignores entries that the client prepended', 1, '198.51.100.1, 203.0.113.7', '203.0.113.7'],
    ['skips the entry of an outer proxy', 2, '203.0.113.7, 192.0.2.1', '203.0.113.7'],
    ['uses the socket when there are too few entries', 2, '203.0.113.7', '127.0.0.1'],
    ['uses the socket when the entry is not an address', 1, 'unknown', '127.0.0.1'],
    ['unwraps an IPv4-mapped address', 1, '::ffff:203.0.113.7', '203.0.113.7'],
    ['reduces an IPv6 address to its /64', 1, '2001:db8::1:2:3:4', '2001:0db8:0000:0000'],
  ])('%s', async (_rule, trustedProxyCount, forwardedFor, expectedAddress) => {
    const app = new Hono().get('/', (context) => context.text(getClientAddress(context, trustedProxyCount)));
    const response = await fetch(await serveTestApp(app), { headers: { 'X-Forwarded-For': forwardedFor } });
    expect(await response.text()).toBe(expectedAddress);
  });
});
