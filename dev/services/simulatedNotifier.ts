import { getUtcOffsetMinutes, toInstant, type Instant } from '@quiltday/core/calendar/wallClock';
import {
  getNextFiring,
  getRequestFingerprint,
  type DoseAction,
  type DoseResponse,
  type NotificationRequest,
  type NotificationTrigger,
} from '@quiltday/core/reminders/notificationRequest';
import type { Clock } from '@quiltday/mobile/src/types/clock';
import type { NotificationPermission, Notifier } from '@quiltday/mobile/src/types/notifier';
import type { DevState } from './devState';

interface PendingRequest {
  request: NotificationRequest;
  nextFiringAt: Instant;
}

interface Delivery {
  request: NotificationRequest;
  deliveredAt: Instant;
}

export interface NotifierState {
  permission: NotificationPermission;
  /** The answer that the simulated system prompt gives. */
  promptAnswer: 'granted' | 'denied';
  exactAlarmsAllowed: boolean;
  lastOpenedSettings: 'notifications' | 'exactAlarms' | null;
  pending: PendingRequest[];
  /** Oldest first. As on a phone, a delivery replaces an earlier one with the same request id. */
  delivered: Delivery[];
}

export const INITIAL_NOTIFIER_STATE: NotifierState = {
  permission: 'undetermined',
  promptAnswer: 'granted',
  exactAlarmsAllowed: true,
  lastOpenedSettings: null,
  pending: [],
  delivered: [],
};

export interface SimulatedNotifier extends Notifier {
  /** Delivers every request whose time the clock has passed. */
  deliverDueRequests: () => void;
  pressButton: (delivery: Delivery, action: DoseAction) => void;
  pressBody: (delivery: Delivery) => void;
}

function getFirstFiringTime(trigger: NotificationTrigger, now: Instant): Instant {
  if (trigger.kind === 'immediate') return now;
  return trigger.kind === 'date' ? Math.max(trigger.at, now) : toInstant(getNextFiring(trigger, now));
}

function advanceState(state: NotifierState, now: Instant): NotifierState {
  const pending: PendingRequest[] = [];
  const deliveries = new Map(state.delivered.map((delivery) => [delivery.request.id, delivery]));
  for (const { request, nextFiringAt } of state.pending) {
    const { trigger } = request;
    const isRepeating = trigger.kind === 'daily' || trigger.kind === 'weekly';
    let firingAt = nextFiringAt;
    while (firingAt <= now) {
      if (state.permission === 'granted') deliveries.set(request.id, { request, deliveredAt: firingAt });
      firingAt = isRepeating ? toInstant(getNextFiring(trigger, firingAt)) : Infinity;
    }
    if (firingAt !== Infinity) pending.push({ request, nextFiringAt: firingAt });
  }
  const delivered = [...deliveries.values()].sort((left, right) => left.deliveredAt - right.deliveredAt);
  return { ...state, pending, delivered };
}

/** A notification centre that runs on `clock` and keeps everything in `state`. */
export function createSimulatedNotifier(
  clock: Clock,
  state: Pick<DevState<NotifierState>, 'get' | 'set'>,
): SimulatedNotifier {
  const actionListeners = new Set<(response: DoseResponse) => void>();
  const openListeners = new Set<(requestId: string) => void>();

  // Every method reads through this, so a clock jump delivers its requests before the app can cancel them.
  function getCurrentState(): NotifierState {
    const now = clock.getTime();
    const hasDueRequest = state.get().pending.some(({ nextFiringAt }) => nextFiringAt <= now);
    if (hasDueRequest) state.set(advanceState(state.get(), now));
    return state.get();
  }

  function updateState(getPatch: (current: NotifierState) => Partial<NotifierState>): Promise<void> {
    const current = getCurrentState();
    state.set(advanceState({ ...current, ...getPatch(current) }, clock.getTime()));
    return Promise.resolve();
  }

  function dismiss(requestId: string): Promise<void> {
    return updateState(({ delivered }) => ({
      delivered: delivered.filter(({ request }) => request.id !== requestId),
    }));
  }

  return {
    getPermission: () => Promise.resolve(getCurrentState().permission),
    requestPermission: async () => {
      await updateState(({ permission, promptAnswer }) => ({
        permission: permission === 'undetermined' ? promptAnswer : permission,
      }));
      return state.get().permission;
    },
    openNotificationSettings: () => updateState(() => ({ lastOpenedSettings: 'notifications' })),
    canScheduleExactAlarms: () => Promise.resolve(getCurrentState().exactAlarmsAllowed),
    openExactAlarmSettings: () => updateState(() => ({ lastOpenedSettings: 'exactAlarms' })),

    schedule: (request) =>
      updateState(({ pending }) => ({
        pending: [
          ...pending.filter((item) => item.request.id !== request.id),
          { request, nextFiringAt: getFirstFiringTime(request.trigger, clock.getTime()) },
        ],
      })),
    cancel: (requestId) =>
      updateState(({ pending }) => ({ pending: pending.filter(({ request }) => request.id !== requestId) })),
    cancelAll: () => updateState(() => ({ pending: [] })),
    listScheduled: () => {
      const requests = getCurrentState().pending.map(({ request }) => request);
      return Promise.resolve(
        requests.map((request) => ({ id: request.id, fingerprint: getRequestFingerprint(request) })),
      );
    },

    listDelivered: () => {
      const { delivered } = getCurrentState();
      return Promise.resolve(
        delivered.map(({ request, deliveredAt }) => ({ requestId: request.id, deliveredAt })),
      );
    },
    dismiss,
    dismissAll: () => updateState(() => ({ delivered: [] })),

    onAction: (listener) => {
      actionListeners.add(listener);
      return () => actionListeners.delete(listener);
    },
    onOpen: (listener) => {
      openListeners.add(listener);
      return () => openListeners.delete(listener);
    },

    deliverDueRequests: () => void getCurrentState(),
    // As on Android, a button press leaves the notification for the app to dismiss.
    pressButton: ({ request, deliveredAt }, action) => {
      const tappedAt = clock.getTime();
      const utcOffsetMinutes = getUtcOffsetMinutes(tappedAt);
      const response = { requestId: request.id, deliveredAt, action, tappedAt, utcOffsetMinutes };
      for (const listener of actionListeners) listener(response);
    },
    pressBody: ({ request }) => {
      void dismiss(request.id);
      for (const listener of openListeners) listener(request.id);
    },
  };
}
