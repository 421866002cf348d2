import type { EventName } from '@quiltday/contracts/events';
import { useCallback } from 'react';
import { trackEvent } from '../actions/analytics/trackEvent';
import { useRuntime } from '../contexts/RuntimeContext';

export function useTrackEvent(): (name: EventName) => void {
  const runtime = useRuntime();
  return useCallback((name) => trackEvent(runtime, name), [runtime]);
}
