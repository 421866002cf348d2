import { setImmediate as flushPromises } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { createTestContext } from '../../../test/testContext';
import { trackEvent } from './trackEvent';

async function createAnalyticsContext(shouldFail = false) {
  const sentNames: string[] = [];
  const sendEvent = async (name: string) => {
    sentNames.push(name);
    if (shouldFail) throw new Error('server unreachable');
  };
  return { ...(await createTestContext()), analytics: { sendEvent }, sentNames };
}

describe('trackEvent', () => {
  it('sends nothing by default', async () => {
    const context = await createAnalyticsContext();
    trackEvent(context, 'appOpened');
    expect(context.sentNames).toEqual([]);
  });

  it('sends only while analytics is on', async () => {
    const context = await createAnalyticsContext();
    await context.settings.update({ analyticsOn: true });
    trackEvent(context, 'settingsViewed');
    await context.settings.update({ analyticsOn: false });
    trackEvent(context, 'todayViewed');
    expect(context.sentNames).toEqual(['settingsViewed']);
  });

  it('drops a failed event without a retry', async () => {
    const context = await createAnalyticsContext(true);
    await context.settings.update({ analyticsOn: true });
    trackEvent(context, 'appOpened');
    await flushPromises();
    trackEvent(context, 'todayViewed');
    expect(context.sentNames).toEqual(['appOpened', 'todayViewed']);
  });
});
