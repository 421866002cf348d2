import type { ExecuteSql } from '@quiltday/storage/connection';
import type { ComponentType } from 'react';
import type { Analytics } from './analytics';
import type { Billing } from './billing';
import type { BriefService } from './briefService';
import type { Clock } from './clock';
import type { DateTimePickerProps } from './dateTimePicker';
import type { DeviceLock } from './deviceLock';
import type { FileService } from './fileService';
import type { HealthStore } from './healthStore';
import type { KeyValueStorage } from './keyValueStorage';
import type { LinkSource } from './linkSource';
import type { LocationService } from './locationService';
import type { Notifier } from './notifier';
import type { PdfPrinter } from './pdfPrinter';
import type { PressureService } from './pressureService';
import type { Surfaces } from './surfaces';
import type { TextScaleSource } from './textScale';

/** Everything that the app needs from the device or the network. An entry point passes it to `App`. */
export interface Services {
  analytics: Analytics;
  billing: Billing;
  brief: BriefService;
  clock: Clock;
  createId: () => string;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  deviceLock: DeviceLock;
  files: FileService;
  healthStore: HealthStore;
  keyValueStorage: KeyValueStorage;
  links: LinkSource;
  location: LocationService;
  notifier: Notifier;
  openDatabase: () => Promise<ExecuteSql>;
  pdfPrinter: PdfPrinter;
  pressure: PressureService;
  surfaces: Surfaces;
  textScale: TextScaleSource;
}
