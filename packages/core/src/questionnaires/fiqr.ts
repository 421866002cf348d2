// Item wording: Bennett et al., Arthritis Research & Therapy 2009;11:R120. Do not edit it.
import { roundToTenth } from '../statistics/rounding';
import { sumAnswers, type Answers, type Instrument, type Item, type RawScore } from './instrument';

const FUNCTION_ITEMS = [
  'Brush or comb your hair',
  'Walk continuously for 20 minutes',
  'Prepare a homemade meal',
  'Vacuum, scrub or sweep floors',
  'Lift and carry a bag full of groceries',
  'Climb one flight of stairs',
  'Change bed sheets',
  'Sit in a chair for 45 minutes',
  'Go shopping for groceries',
].map((text, index): Item => ({
  kind: 'scale',
  key: `function${index + 1}`,
  prompt: 'Over the past 7 days, how much did your fibromyalgia make it difficult to:',
  text,
  hint: 'If you did not do this in the past 7 days, rate the last time you did. If you cannot do it, choose 10.',
  lowLabel: 'No difficulty',
  highLabel: 'Very difficult',
}));

const OVERALL_ITEMS = [
  'Fibromyalgia prevented me from accomplishing goals for the week',
  'I was completely overwhelmed by my fibromyalgia symptoms',
].map((text, index): Item => ({
  kind: 'scale',
  key: `overall${index + 1}`,
  prompt: 'Over the past 7 days',
  text,
  lowLabel: 'Never',
  highLabel: 'Always',
}));

const SYMPTOM_ITEMS = (
  [
    ['Please rate your level of pain', 'No pain', 'Unbearable pain'],
    ['Please rate your level of energy', 'Lots of energy', 'No energy'],
    ['Please rate your level of stiffness', 'No stiffness', 'Severe stiffness'],
    ['Please rate the quality of your sleep', 'Awoke well rested', 'Awoke very tired'],
    ['Please rate your level of depression', 'No depression', 'Very depressed'],
    ['Please rate your level of memory problems', 'Good memory', 'Very poor memory'],
    ['Please rate your level of anxiety', 'Not anxious', 'Very anxious'],
    ['Please rate your level of tenderness to touch', 'No tenderness', 'Very tender'],
    ['Please rate your level of balance problems', 'No imbalance', 'Severe imbalance'],
    [
      'Please rate your level of sensitivity to loud noises, bright lights, odors and cold',
      'No sensitivity',
      'Extreme sensitivity',
    ],
  ] as const
).map(([text, lowLabel, highLabel], index): Item => ({
  kind: 'scale',
  key: `symptom${index + 1}`,
  prompt: 'Over the past 7 days',
  text,
  lowLabel,
  highLabel,
}));

function computeScore(answers: Answers): RawScore {
  const functionScore = sumAnswers(answers, FUNCTION_ITEMS) / 3;
  const overallScore = sumAnswers(answers, OVERALL_ITEMS);
  const symptomScore = sumAnswers(answers, SYMPTOM_ITEMS) / 2;
  return {
    score: roundToTenth(functionScore + overallScore + symptomScore),
    subscores: { function: roundToTenth(functionScore), overall: overallScore, symptoms: symptomScore },
    conditions: [],
  };
}

export const FIQR: Instrument = {
  type: 'FIQR',
  title: 'Impact',
  abbreviation: 'FIQR',
  description: 'How much fibromyalgia affects your life. Once a month.',
  bandSubject: 'impact on your life',
  credit:
    'Revised Fibromyalgia Impact Questionnaire: Bennett et al., Arthritis Research & Therapy 2009;11:R120. Bands from Salaffi et al., doi 10.1093/rheumatology/keaa355.',
  items: [...FUNCTION_ITEMS, ...OVERALL_ITEMS, ...SYMPTOM_ITEMS],
  maxScore: 100,
  bands: [
    { maxScore: 23, label: 'very mild' },
    { maxScore: 40, label: 'mild' },
    { maxScore: 63, label: 'moderate' },
    { maxScore: 82, label: 'severe' },
    { maxScore: 100, label: 'very severe' },
  ],
  subscores: [
    { key: 'function', label: 'Daily tasks', maxScore: 30 },
    { key: 'overall', label: 'Overall impact', maxScore: 20 },
    { key: 'symptoms', label: 'Symptoms', maxScore: 50 },
  ],
  computeScore,
  // Established for the original FIQ.
  meaningfulChange: { unit: 'percent', amount: 14 },
  referralScore: null,
  resultNote: null,
};
