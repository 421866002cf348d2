import { describe, expect, it } from 'vitest';
import { createTestApp, serveTestApp } from '../../../server/test/testApp';
import { createTestApiClient } from '../../test/testApiClient';
import { createHttpAnalytics } from './httpAnalytics';

describe('HTTP analytics', () => {
  it('delivers an event to the log of the real server', async () => {
    const { app, logLines } = createTestApp();
    await createHttpAnalytics(createTestApiClient(await serveTestApp(app))).sendEvent('trendsViewed');
    expect(JSON.parse(logLines[0] ?? '')).toMatchObject({ event: 'trendsViewed' });
  });
});
