import { describe, expect, it } from 'vitest';
import { findInventedNumbers } from './numberCheck';

const PROMPT = {
  system: 'Write a brief.',
  user: '{"pain":4.5,"fog":6,"change":-0.8,"title":"Pain +24% after 8,000 steps","dose":"2,5 mg"}',
};

function checkSummary(summary: string) {
  return findInventedNumbers({ summary, questions: [], changes: [] }, PROMPT);
}

describe('the number check', () => {
  it.each([
    ['a number that ends a sentence', 'Pain averaged 4.5.'],
    ['a trailing zero', 'Fog averaged 6.0'],
    ['thousands with or without a separator', 'Over 8000 or 8,000 steps'],
    ['a fall stated without its sign', 'Down 0.8'],
    ['a point in place of a decimal comma', 'Takes 2.5mg'],
    ['a comma-separated list', 'Values of 4.5, 6, 24'],
  ])('accepts %s', (_case, summary) => {
    expect(checkSummary(summary)).toEqual([]);
  });

  it.each([
    ['a figure that is absent', 'Pain rose 37%', '37'],
    ['the integer part of a figure', 'Pain was about 4', '4'],
    ['the fraction digits of a figure', 'On 5 days', '5'],
    ['a prefix of a figure', 'Over 800 steps', '800'],
    ['a figure without its point', 'Takes 25 mg', '25'],
    ['a fraction with no leading zero', 'Up .6', '0.6'],
    ['full-width digits', 'Pain rose ３７%', '37'],
    ['digits of another script', 'Pain rose ٣٧%', '٣٧'],
  ])('rejects %s', (_case, summary, expected) => {
    expect(checkSummary(summary)).toEqual([expected]);
  });

  it('covers questions and changes', () => {
    const brief = { summary: 'Stable.', questions: ['Is 75 mg right?'], changes: ['Slept 9 hours'] };
    expect(findInventedNumbers(brief, PROMPT)).toEqual(['75', '9']);
  });
});
