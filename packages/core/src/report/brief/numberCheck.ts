import type { BriefContent } from './brief';
import type { BriefPrompt } from './briefPrompt';

/** Digits of any script with their separators. A leading point counts after whitespace, as in " .5". */
const NUMBER_PATTERN = /(?:(?<!\S)\.)?\p{Nd}+(?:[.,]\p{Nd}+)*/gu;
const GROUPED_THOUSANDS_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;

/** Gives equal values one spelling: "8,000" and "8000"; "5.0" and "5"; "2,5" and "2.5". */
function normalizeNumber(token: string): string {
  const value = Number(token.replaceAll(',', GROUPED_THOUSANDS_PATTERN.test(token) ? '' : '.'));
  return Number.isNaN(value) ? token : String(value);
}

function listNumbers(texts: readonly string[]): string[] {
  return texts.flatMap((text) => text.normalize('NFKC').match(NUMBER_PATTERN) ?? []).map(normalizeNumber);
}

/** The numbers written in digits in `brief` that `prompt` does not contain. Signs are ignored. */
export function findInventedNumbers(brief: BriefContent, prompt: BriefPrompt): string[] {
  const promptNumbers = new Set(listNumbers([prompt.system, prompt.user]));
  const briefNumbers = new Set(listNumbers([brief.summary, ...brief.questions, ...brief.changes]));
  return [...briefNumbers].filter((number) => !promptNumbers.has(number));
}
