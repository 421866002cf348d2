import { sumAnswers, type Instrument, type Item } from './instrument';

const FREQUENCY_LABELS = ['Not at all', 'Several days', 'More than half the days', 'Nearly every day'];
const REFERRAL_SCORE = 10;

/** The parts that GAD-7 and PHQ-8 share: each item scores 0 to 3, and the score is their sum. */
export function createFrequencyScale(
  prompt: string,
  itemTexts: readonly string[],
): Pick<Instrument, 'items' | 'maxScore' | 'subscores' | 'computeScore' | 'referralScore'> {
  const items = itemTexts.map((text, index): Item => ({
    kind: 'choice',
    key: `item${index + 1}`,
    prompt,
    text,
    labels: FREQUENCY_LABELS,
  }));
  return {
    items,
    maxScore: items.length * (FREQUENCY_LABELS.length - 1),
    subscores: [],
    computeScore: (answers) => ({ score: sumAnswers(answers, items), subscores: {}, conditions: [] }),
    referralScore: REFERRAL_SCORE,
  };
}
