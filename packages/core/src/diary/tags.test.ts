import { expect, it } from 'vitest';
import { isPeriodRelatedTag } from './tags';

it.each([
  ['period', true],
  ['period cramps', true],
  ['premenstrual', true],
  ['periodontist', false],
])('treats the tag "%s" as period-related: %s', (tag, expected) => {
  expect(isPeriodRelatedTag(tag)).toBe(expected);
});
