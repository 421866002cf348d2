import { describe, expect, it } from 'vitest';
import { createTap } from '../../test/inboxCommands';
import { setTimeZone } from '../../test/time';
import { compareInboxCommands, getTapEntryKey, parseInboxCommand } from './inboxCommand';

const LOG_TIMES = { morningTime: '08:00', eveningTime: '20:00' };

describe('parseInboxCommand', () => {
  it.each([
    ['the lowest rating', { value: 0 }],
    ['the highest rating', { value: 10 }],
    ['Bad day', { kind: 'badDay', value: true }],
    ['sleep quality from the watch', { kind: 'sleepQuality', source: 'watch' }],
  ])('accepts %s', (_name, overrides) => {
    const command = createTap('2027-01-07T09:00', overrides);
    expect(parseInboxCommand(JSON.stringify(command))).toEqual(command);
  });

  it.each([
    ['a rating of -1', { value: -1 }],
    ['a rating of 11', { value: 11 }],
    ['a fractional rating', { value: 5.5 }],
    ['a null rating', { value: null }],
    ['the removal of Bad day', { kind: 'badDay', value: false }],
    ['an unknown kind', { kind: 'note' }],
    ['a newer version', { version: 2 }],
    ['the app as its source', { source: 'app' }],
    ['an id that is not a UUID', { id: '' }],
    ['an instant outside the range of Date', { at: 9e15 }],
    ['an offset in seconds', { utcOffsetMinutes: 3600 }],
  ])('rejects %s', (_name, overrides) => {
    expect(parseInboxCommand(JSON.stringify(createTap('2027-01-07T09:00', overrides)))).toBeNull();
  });

  it.each(['', 'null', '[]', '{"version":1,"kind":"pa'])('rejects the content %j', (content) => {
    expect(parseInboxCommand(content)).toBeNull();
  });
});

describe('compareInboxCommands', () => {
  it('sorts simultaneous commands the same way from either order', () => {
    const [first, second] = [createTap('2027-01-07T09:00'), createTap('2027-01-07T09:00')];
    expect([first, second].sort(compareInboxCommands)).toEqual([second, first].sort(compareInboxCommands));
  });
});

describe('getTapEntryKey', () => {
  it.each([
    ['2027-01-05T03:59', '2027-01-04', 'evening'],
    ['2027-01-05T04:00', '2027-01-05', 'morning'],
    ['2027-01-05T13:59', '2027-01-05', 'morning'],
    ['2027-01-05T14:00', '2027-01-05', 'evening'],
  ])('assigns a tap at %s to %s %s', (dateTime, date, slot) => {
    expect(getTapEntryKey(createTap(dateTime), LOG_TIMES)).toEqual({ date, slot });
  });

  it('uses the offset of the tap, not the current time zone', () => {
    const londonTap = createTap('2027-01-05T09:00');
    setTimeZone('America/Los_Angeles');
    expect(getTapEntryKey(londonTap, LOG_TIMES)).toEqual({ date: '2027-01-05', slot: 'morning' });
  });
});
