import type { Locator } from '@playwright/test';
import type { AppDriver } from './AppDriver';

export interface ScreenRoute {
  name: string;
  /** The accessible name of the tab (top level) or button (nested) that opens the screen. */
  opener: string | RegExp;
  /** Text that shows once the screen has its data, with a sample diary and Plus. */
  readyText: string;
  /** Set when `opener` exists only with a sample diary and Plus. */
  needsSample?: boolean;
  children?: ScreenRoute[];
}

const SETTINGS_ROUTES: ScreenRoute[] = [
  { name: 'Paywall', opener: /^Quiltday Plus/, readyText: 'Terms of use' },
  { name: 'Reminders', opener: 'Reminders', readyText: 'Hide drug names' },
  { name: 'Location', opener: /^Pressure outlook/, readyText: 'Use my location' },
  { name: 'Health data', opener: 'Health data', readyText: 'Connect' },
  { name: 'Widgets', opener: 'Widgets and shortcuts', readyText: 'Apple Watch' },
  {
    name: 'Backup',
    opener: 'Backup and import',
    readyText: 'is included in your phone',
    children: [
      { name: 'Restore', opener: 'Restore from a backup', readyText: 'Choose a file' },
      { name: 'Import', opener: 'Import a diary', readyText: 'Choose a file' },
    ],
  },
  { name: 'Privacy', opener: 'What leaves this phone', readyText: 'If you subscribe' },
  { name: 'Erase', opener: 'Erase everything', readyText: 'This cannot be undone' },
];

const MORE_ROUTES: ScreenRoute[] = [
  {
    name: 'Questionnaires',
    opener: /^Questionnaires/,
    readyText: 'Last score',
    children: [
      { name: 'FIQR form', opener: 'Start FIQR', readyText: 'Question 1 of' },
      { name: 'PHQ-8 form', opener: 'Start PHQ-8', readyText: 'Question 1 of' },
      {
        name: 'Past results',
        opener: 'Past results',
        readyText: 'Your latest score',
        needsSample: true,
        children: [{ name: 'Result', opener: /^\d+ · /, readyText: 'not a diagnosis' }],
      },
    ],
  },
  {
    name: 'Appointment',
    opener: /^Appointment/,
    readyText: 'Average of',
    children: [{ name: 'Visit', opener: /^Visit,/, readyText: 'What changed', needsSample: true }],
  },
  {
    name: 'Experiments',
    opener: /^Experiments/,
    readyText: 'Leave one thing out',
    children: [
      { name: 'New experiment', opener: 'New experiment', readyText: 'Activity', needsSample: true },
    ],
  },
  { name: 'Goals', opener: /^Goals/, readyText: 'Your best is' },
  {
    name: 'Measurements',
    opener: /^Measurements/,
    readyText: 'Start tracking',
    children: [
      { name: 'New measurement sheet', opener: 'Your own', readyText: 'Two numbers' },
      {
        name: 'Measurement',
        opener: /^Blood pressure/,
        readyText: 'Add a value',
        needsSample: true,
        children: [{ name: 'Value sheet', opener: 'Add a value', readyText: 'Upper number' }],
      },
    ],
  },
  { name: 'Settings', opener: 'Settings', readyText: 'Log times', children: SETTINGS_ROUTES },
  { name: 'Get help', opener: 'Get help', readyText: 'Samaritans' },
];

export const TAB_ROUTES: ScreenRoute[] = [
  { name: 'Trends', opener: 'Trends', readyText: 'Pain averaged' },
  {
    name: 'Patterns',
    opener: 'Patterns',
    readyText: 'Ask your diary',
    children: [
      { name: 'Ask', opener: 'Does sleep affect fog?', readyText: 'affect my fog' },
      {
        name: 'Flares',
        opener: /^Flares/,
        readyText: 'I am in a flare',
        children: [
          { name: 'Flare', opener: /^Flare,/, readyText: 'The three days before', needsSample: true },
        ],
      },
    ],
  },
  {
    name: 'Medications',
    opener: 'Medications',
    readyText: 'Add a medication',
    children: [
      { name: 'Add medication', opener: 'Add a medication', readyText: 'When do you take it?' },
      {
        name: 'Medication',
        opener: /Next dose/,
        readyText: 'Dose history',
        needsSample: true,
        children: [
          { name: 'Edit medication', opener: 'Edit', readyText: 'When do you take it?' },
          { name: 'Stop sheet', opener: 'Stop', readyText: 'Reason (optional)' },
          { name: 'Dose sheet', opener: /^\d+ \w+, \d\d:\d\d/, readyText: 'Save' },
        ],
      },
    ],
  },
  { name: 'More', opener: 'More', readyText: 'Get help', children: MORE_ROUTES },
  {
    name: 'Today',
    opener: 'Today',
    readyText: 'Sleep quality',
    children: [
      { name: 'Criteria form', opener: 'Check criteria', readyText: 'Question 1 of' },
      {
        name: 'Entry detail',
        opener: 'Add detail',
        readyText: 'Where does it hurt?',
        children: [{ name: 'Tag sheet', opener: 'Your own', readyText: 'Your own tags' }],
      },
      {
        name: 'History',
        opener: 'History',
        readyText: 'adds a patch',
        children: [
          { name: 'Day', opener: /^Tuesday,? 5 January/, readyText: 'Sleep quality' },
          { name: 'Catch-up', opener: /^Catch up/, readyText: 'what you remember' },
        ],
      },
    ],
  },
];

/** Must tap `opener`, and resolve once the screen of `route` is open. */
export type ScreenVisitor = (route: ScreenRoute, opener: Locator) => Promise<void>;

async function visitChildren(
  app: AppDriver,
  parent: ScreenRoute,
  hasSample: boolean,
  visitScreen: ScreenVisitor,
): Promise<void> {
  for (const route of parent.children ?? []) {
    if (route.needsSample && !hasSample) continue;
    await visitScreen(route, app.findRole('button', route.opener).first());
    await visitChildren(app, route, hasSample, visitScreen);
    await app.tapButtons(/^(Back|Close)$/);
  }
}

/** Visits the screen of `tabRoute` and every screen below it, depth first. */
export async function visitTabScreens(
  app: AppDriver,
  tabRoute: ScreenRoute,
  hasSample: boolean,
  visitScreen: ScreenVisitor,
): Promise<void> {
  await visitScreen(tabRoute, app.findRole('tab', tabRoute.opener));
  await visitChildren(app, tabRoute, hasSample, visitScreen);
}
