import { randomUUID } from 'node:crypto';
import { getUtcOffsetMinutes } from '../src/calendar/wallClock';
import type { TapCommand } from '../src/surfaces/inboxCommand';
import { parseLocalTime } from './time';

/** A tap at the local `dateTime` (`YYYY-MM-DDTHH:mm`). Defaults to pain 6 from a widget. */
export function createTap(dateTime: string, overrides: object = {}): TapCommand {
  const at = parseLocalTime(dateTime);
  return {
    version: 1,
    id: randomUUID(),
    at,
    utcOffsetMinutes: getUtcOffsetMinutes(at),
    kind: 'pain',
    value: 6,
    source: 'widget',
    ...overrides,
  };
}
