import type { WpiArea } from './wpiAreas';

export const QUESTIONNAIRE_TYPES = ['WPI_SSS', 'FIQR', 'GAD7', 'PHQ8'] as const;
export type QuestionnaireType = (typeof QUESTIONNAIRE_TYPES)[number];

interface ItemText {
  /** The item's key in Answers. */
  key: string;
  /** The instruction above the item, which states its recall period. */
  prompt: string;
  text: string;
  hint?: string;
}

export type Item = ItemText &
  (
    | { kind: 'choice'; /** The answer is the index of the chosen label. */ labels: readonly string[] }
    | { kind: 'scale'; lowLabel: string; highLabel: string }
    | { kind: 'yesNo' }
    | { kind: 'areas' }
  );

export type Answer = number | boolean | WpiArea[];
export type Answers = Partial<Record<string, Answer>>;

interface Condition {
  description: string;
  isMet: boolean;
}

export interface RawScore {
  score: number;
  subscores: Record<string, number>;
  /** The conditions of a classification rule. Empty for an instrument that has none. */
  conditions: Condition[];
}

interface Band {
  /** The highest score in the band. */
  maxScore: number;
  label: string;
}

export interface Instrument {
  type: QuestionnaireType;
  /** What it measures, in the person's words. */
  title: string;
  /** The name that a clinician knows. */
  abbreviation: string;
  description: string;
  /** Completes "Your answers suggest mild ...". */
  bandSubject: string;
  credit: string;
  items: readonly Item[];
  maxScore: number;
  /** In ascending order of `maxScore`. */
  bands: readonly Band[];
  subscores: readonly { key: string; label: string; maxScore: number }[];
  /** Requires answers that have passed validation. */
  computeScore: (answers: Answers) => RawScore;
  /** Null where no threshold of meaningful change is published. */
  meaningfulChange: { unit: 'points' | 'percent'; amount: number } | null;
  /** Set for mood instruments: the score from which to suggest talking to a clinician. */
  referralScore: number | null;
  resultNote: string | null;
}

export function sumAnswers(answers: Answers, items: readonly Item[]): number {
  return items.reduce((sum, item) => sum + Number(answers[item.key]), 0);
}
