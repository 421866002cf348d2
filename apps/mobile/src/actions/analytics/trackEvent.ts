import type { EventName } from '@quiltday/contracts/events';
import type { Analytics } from '../../types/analytics';
import type { ActionContext } from '../actionContext';

/** Sends `name` if analytics is on. A failed send is dropped: it is never queued, retried or reported. */
export function trackEvent(
  { settings, analytics }: ActionContext & { analytics: Analytics },
  name: EventName,
): void {
  if (!settings.get().analyticsOn) return;
  analytics.sendEvent(name).catch(() => undefined);
}
