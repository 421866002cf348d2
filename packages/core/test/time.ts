import fc from 'fast-check';

/** Sets the process time zone until the end of the current test. */
export function setTimeZone(timeZone: string) {
  process.env.TZ = timeZone;
}

/** Parses `YYYY-MM-DDTHH:mm` in the process time zone into epoch milliseconds. */
export function parseLocalTime(dateTime: string) {
  return new Date(dateTime).getTime();
}

export const timeZoneArbitrary = fc.constantFrom(
  'Europe/London',
  'America/New_York',
  'America/Los_Angeles',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'UTC',
);
