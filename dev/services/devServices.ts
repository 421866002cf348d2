import { openRuntime, type Runtime } from '@quiltday/mobile/src/actions/runtime';
import { expoLocation } from '@quiltday/mobile/src/services/expoLocation';
import { createHttpAnalytics } from '@quiltday/mobile/src/services/httpAnalytics';
import { createHttpBriefService } from '@quiltday/mobile/src/services/httpBriefService';
import { createHttpPressureService } from '@quiltday/mobile/src/services/httpPressureService';
import type { Services } from '@quiltday/mobile/src/types/services';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { devApiClient } from './devApiClient';
import { devBilling } from './devBilling';
import { devClock } from './devClock';
import { openDevDatabase } from './devDatabase';
import { DevDateTimePicker } from './DevDateTimePicker';
import { devDeviceLock } from './devDeviceLock';
import { devFiles } from './devFiles';
import { devHealthStore } from './devHealthStore';
import { devLinks } from './devLinks';
import { devNotifier } from './devNotifier';
import { devPdfPrinter } from './devPdfPrinter';
import { createDevState } from './devState';
import { devSurfaces } from './devSurfaces';

export const devTextScale = createDevState('textScale', 1);

export const devServices: Services = {
  analytics: createHttpAnalytics(devApiClient),
  billing: devBilling,
  brief: createHttpBriefService(devApiClient),
  clock: devClock,
  createId: () => crypto.randomUUID(),
  DateTimePicker: DevDateTimePicker,
  deviceLock: devDeviceLock,
  files: devFiles,
  healthStore: devHealthStore,
  keyValueStorage: AsyncStorage,
  links: devLinks,
  location: expoLocation,
  notifier: devNotifier,
  openDatabase: openDevDatabase,
  pdfPrinter: devPdfPrinter,
  pressure: createHttpPressureService(devApiClient),
  surfaces: devSurfaces,
  textScale: devTextScale,
};

/** The same runtime that the app uses. */
export function getDevRuntime(): Promise<Runtime> {
  return openRuntime(devServices);
}
