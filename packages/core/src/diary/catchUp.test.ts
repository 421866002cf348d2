import { expect, it } from 'vitest';
import { countMissedDays, listUnloggedDays } from './catchUp';

const TODAY = '2027-01-20';

it('offers the 14 days before today, newest first', () => {
  const days = listUnloggedDays([], TODAY);
  expect([days.length, days[0], days.at(-1)]).toEqual([14, '2027-01-19', '2027-01-06']);
});

it.each([
  [{ isLogged: true, tooUnwell: false }, false],
  [{ isLogged: false, tooUnwell: true }, false],
  [{ isLogged: false, tooUnwell: false }, true],
])('offers a day with %o: %s', (state, expected) => {
  expect(listUnloggedDays([{ date: '2027-01-19', ...state }], TODAY).includes('2027-01-19')).toBe(expected);
});

it.each([
  [null, 0],
  ['2027-01-20', 0],
  ['2027-01-17', 2],
])('counts missed days from a first entry on %s as %s', (firstDate, expectedCount) => {
  expect(countMissedDays(listUnloggedDays([], TODAY), firstDate)).toBe(expectedCount);
});
