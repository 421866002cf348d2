import {
  createSimulatedNotifier,
  INITIAL_NOTIFIER_STATE,
  type NotifierState,
} from '../../../dev/services/simulatedNotifier';
import type { Clock } from '../src/types/clock';
import type { NotificationPermission } from '../src/types/notifier';

/** The simulated notifier over in-memory state, with permission granted. */
export function createTestNotifier(clock: Clock) {
  let state: NotifierState = { ...INITIAL_NOTIFIER_STATE, permission: 'granted' };
  const notifier = createSimulatedNotifier(clock, {
    get: () => state,
    set: (nextState) => {
      state = nextState;
    },
  });
  const getState = () => {
    notifier.deliverDueRequests();
    return state;
  };
  const setState = (patch: Partial<NotifierState>) => {
    state = { ...getState(), ...patch };
  };
  return {
    ...notifier,
    getState,
    setState,
    getPending: () => getState().pending.map(({ request }) => request),
    getDelivered: () => getState().delivered.map(({ request }) => request),
    setPermission: (permission: NotificationPermission) => setState({ permission }),
  };
}
