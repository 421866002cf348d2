import { z } from 'zod';
import { getEntryKey, type EntryKey, type LogTimes } from '../calendar/diaryTime';
import { toWallClock, utcOffsetMinutesSchema, type Instant } from '../calendar/wallClock';
import { MAX_RATING, RATING_FIELDS } from '../diary/ratings';
import { DOSE_ACTIONS } from '../reminders/notificationRequest';

export const INBOX_VERSION = 1;

const MAX_INSTANT = Date.UTC(3000, 0, 1);

const instantSchema = z.int().min(0).max(MAX_INSTANT);

const envelopeSchema = z.object({
  version: z.literal(INBOX_VERSION),
  id: z.guid(),
  at: instantSchema,
  /** The sending device's offset at `at`, positive east of Greenwich. */
  utcOffsetMinutes: utcOffsetMinutesSchema,
});

const tapSchema = envelopeSchema.extend({ source: z.enum(['widget', 'watch', 'shortcut']) });

/** The content of one inbox file, as InboxCommand.swift and InboxCommand.kt write it. */
const inboxCommandSchema = z.discriminatedUnion('kind', [
  tapSchema.extend({ kind: z.enum(RATING_FIELDS), value: z.int().min(0).max(MAX_RATING) }),
  tapSchema.extend({ kind: z.literal('badDay'), value: z.literal(true) }),
  envelopeSchema.extend({
    source: z.literal('notification'),
    kind: z.literal('reminderAction'),
    value: z.object({ requestId: z.string(), actionId: z.enum(DOSE_ACTIONS), deliveredAt: instantSchema }),
  }),
]);

export type InboxCommand = z.infer<typeof inboxCommandSchema>;

/** A command that edits an Entry. */
export type TapCommand = Exclude<InboxCommand, { kind: 'reminderAction' }>;

/** Returns null when `json` is malformed or does not match the schema. */
export function parseInboxCommand(json: string): InboxCommand | null {
  try {
    return inboxCommandSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** Orders by time. The id breaks ties, so that the order never depends on the directory listing. */
export function compareInboxCommands(left: InboxCommand, right: InboxCommand): number {
  if (left.at !== right.at) return left.at - right.at;
  return left.id < right.id ? -1 : 1;
}

/** The Entry that was current when and where the tap was made. */
export function getTapEntryKey(command: TapCommand, logTimes: LogTimes): EntryKey {
  return getEntryKey(toWallClock(command.at, command.utcOffsetMinutes), logTimes);
}

/**
 * The time up to which commands are dropped, inclusive. An `erasedAt` later than `now` means that the clock
 * has been set back. It is then ignored, because it would drop every new tap.
 */
export function getEraseCutoff(erasedAt: Instant | null, now: Instant): Instant | null {
  return erasedAt !== null && erasedAt <= now ? erasedAt : null;
}
