/** Each browser sends its own clock and faults, so parallel tests can share one dev server. */
export const DEV_HEADERS = {
  time: 'x-dev-time',
  timeZone: 'x-dev-time-zone',
  serverFault: 'x-dev-server-fault',
  briefFault: 'x-dev-brief-fault',
} as const;

export const SERVER_FAULTS = ['none', 'down', 'slow'] as const;
export type ServerFault = (typeof SERVER_FAULTS)[number];

export const BRIEF_FAULTS = [
  'none',
  'refusal',
  'timeout',
  'truncated',
  'malformed',
  'inventedNumber',
] as const;
export type BriefFault = (typeof BRIEF_FAULTS)[number];
