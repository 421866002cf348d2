import { connectHealthStore, disconnectHealthStore } from '../actions/signals/healthConnection';
import { loadSignalPanel } from '../actions/signals/loadSignalPanel';
import { createActionHook } from './createActionHook';
import { createQueryHook } from './createQueryHook';

export const useSignalPanel = createQueryHook('signalPanel', loadSignalPanel);

export const useConnectHealthStore = createActionHook(connectHealthStore, {
  failureMessage: 'Your health data could not be read.',
});
export const useDisconnectHealthStore = createActionHook(disconnectHealthStore);
export const useOpenHealthSettings = createActionHook(({ healthStore }) => healthStore.openSettings(), {
  failureMessage: 'That did not open.',
});
