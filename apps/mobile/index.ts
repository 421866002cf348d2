import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { nativeBilling } from './modules/quiltday-billing';
import { refreshDerivedState } from './src/actions/refresh/refreshApp';
import { handleDoseResponse } from './src/actions/reminders/handleDoseResponse';
import { openRuntime, type Runtime } from './src/actions/runtime';
import { syncBodySignals } from './src/actions/signals/syncSignals';
import { App } from './src/App';
import { createApiClient } from './src/services/apiClient';
import { deviceHealthStore } from './src/services/deviceHealthStore';
import { registerDoseResponseTask } from './src/services/doseResponseTask';
import { expoDeviceLock } from './src/services/expoDeviceLock';
import { expoFiles } from './src/services/expoFiles';
import { expoLinks } from './src/services/expoLinks';
import { expoLocation } from './src/services/expoLocation';
import { createExpoNotifier } from './src/services/expoNotifier';
import { expoPdfPrinter } from './src/services/expoPdfPrinter';
import { openExpoSqlite } from './src/services/expoSqlite';
import { createHttpAnalytics } from './src/services/httpAnalytics';
import { createHttpBriefService } from './src/services/httpBriefService';
import { createHttpPressureService } from './src/services/httpPressureService';
import { NativeDateTimePicker } from './src/services/NativeDateTimePicker';
import { nativeSurfaces } from './src/services/nativeSurfaces';
import { registerPacingTask } from './src/services/pacingBackgroundTask';
import { secureTokenStore } from './src/services/secureTokenStore';
import { createStoreBilling } from './src/services/storeBilling';
import { systemClock } from './src/services/systemClock';
import { systemTextScale } from './src/services/systemTextScale';
import { reloadOnTimeZoneChange } from './src/services/timeZoneReload';
import type { Services } from './src/types/services';

const baseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!baseUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the server URL at build time');
const apiClient = createApiClient({ baseUrl, tokenStore: secureTokenStore, createId: randomUUID });

const services: Services = {
  analytics: createHttpAnalytics(apiClient),
  billing: createStoreBilling(nativeBilling, apiClient),
  brief: createHttpBriefService(apiClient),
  clock: systemClock,
  createId: randomUUID,
  DateTimePicker: NativeDateTimePicker,
  deviceLock: expoDeviceLock,
  files: expoFiles,
  healthStore: deviceHealthStore,
  keyValueStorage: AsyncStorage,
  links: expoLinks,
  location: expoLocation,
  notifier: createExpoNotifier(),
  openDatabase: openExpoSqlite,
  pdfPrinter: expoPdfPrinter,
  pressure: createHttpPressureService(apiClient),
  surfaces: nativeSurfaces,
  textScale: systemTextScale,
};

const getRuntime = (): Promise<Runtime> => openRuntime(services);

// A headless launch mounts no component, so background tasks are registered at module scope.
void registerDoseResponseTask(async (response) => {
  const outcome = await handleDoseResponse(services.notifier, getRuntime, response);
  if (outcome === 'saved') await refreshDerivedState(await getRuntime());
});
void registerPacingTask(async () => {
  const runtime = await getRuntime();
  await syncBodySignals(runtime);
  await refreshDerivedState(runtime);
});

reloadOnTimeZoneChange();
void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
