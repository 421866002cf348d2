import { devClock } from './devClock';
import { createDevState } from './devState';
import { createSimulatedNotifier, INITIAL_NOTIFIER_STATE, type NotifierState } from './simulatedNotifier';

export const notifierState = createDevState('notifier', INITIAL_NOTIFIER_STATE);

export const devNotifier = createSimulatedNotifier(devClock, notifierState);

/** Changes the simulated system settings. As on a phone, the app notices at its next refresh. */
export function setNotifierSettings(
  patch: Partial<Pick<NotifierState, 'permission' | 'promptAnswer' | 'exactAlarmsAllowed'>>,
): void {
  devNotifier.deliverDueRequests();
  notifierState.set({ ...notifierState.get(), ...patch });
}

devNotifier.deliverDueRequests();
devClock.subscribe(devNotifier.deliverDueRequests);
