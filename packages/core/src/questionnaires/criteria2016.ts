import { sumAnswers, type Answers, type Instrument, type Item, type RawScore } from './instrument';
import { countPainfulRegions, WPI_AREAS, WPI_REGIONS } from './wpiAreas';

const MIN_REGION_COUNT = 4;
const WIDESPREAD_BRANCH = { minWpi: 7, minSss: 5 };
const SEVERITY_BRANCH = { minWpi: 4, minSss: 9 };

const SEVERITY_LABELS = ['No problem', 'Mild, or now and then', 'Moderate, or often', 'Severe and constant'];

function createSeverityItem(key: string, text: string): Item {
  return { kind: 'choice', key, prompt: 'In the past week', text, labels: SEVERITY_LABELS };
}

function createPresenceItem(key: string, text: string): Item {
  return { kind: 'yesNo', key, prompt: 'In the past 6 months', text };
}

const SSS_ITEMS = [
  createSeverityItem('fatigue', 'How much of a problem was fatigue?'),
  createSeverityItem('unrefreshed', 'How much of a problem was waking up unrefreshed?'),
  createSeverityItem('cognitive', 'How much of a problem was thinking or remembering?'),
  createPresenceItem('headache', 'Have you been bothered by headaches?'),
  createPresenceItem('abdominalPain', 'Have you been bothered by pain or cramps in your lower abdomen?'),
  createPresenceItem('depression', 'Have you been bothered by depression?'),
];

function computeScore(answers: Answers): RawScore {
  const areas = Array.isArray(answers.areas) ? answers.areas : [];
  const wpi = new Set(areas).size;
  const sss = sumAnswers(answers, SSS_ITEMS);
  const regions = countPainfulRegions(areas);
  return {
    score: wpi + sss,
    subscores: { wpi, sss, regions },
    conditions: [
      {
        description:
          `${WIDESPREAD_BRANCH.minWpi} or more painful areas with severity ${WIDESPREAD_BRANCH.minSss} or more, ` +
          `or ${SEVERITY_BRANCH.minWpi} to ${WIDESPREAD_BRANCH.minWpi - 1} areas with severity ${SEVERITY_BRANCH.minSss} or more`,
        isMet: [WIDESPREAD_BRANCH, SEVERITY_BRANCH].some(
          ({ minWpi, minSss }) => wpi >= minWpi && sss >= minSss,
        ),
      },
      {
        description: `Pain in at least ${MIN_REGION_COUNT} of the ${WPI_REGIONS.length} body regions (jaw, chest and abdomen do not count here)`,
        isMet: regions >= MIN_REGION_COUNT,
      },
      { description: 'Symptoms for at least 3 months', isMet: answers.threeMonths === true },
    ],
  };
}

export const CRITERIA_2016: Instrument = {
  type: 'WPI_SSS',
  title: 'Criteria check',
  abbreviation: 'WPI and SSS',
  description: 'Compare your symptoms with the 2016 fibromyalgia criteria.',
  bandSubject: 'symptoms',
  credit: 'Based on the 2016 fibromyalgia criteria (Wolfe et al., 2016). Bands from Wolfe et al., 2015.',
  items: [
    {
      kind: 'areas',
      key: 'areas',
      prompt: 'In the past week',
      text: 'Where have you had pain?',
      hint: 'Choose every area that hurt.',
    },
    ...SSS_ITEMS,
    {
      kind: 'yesNo',
      key: 'threeMonths',
      prompt: 'Over the past 3 months',
      text: 'Have your symptoms been at a similar level for at least 3 months?',
    },
  ],
  maxScore: 31,
  bands: [
    { maxScore: 3, label: 'none' },
    { maxScore: 7, label: 'mild' },
    { maxScore: 11, label: 'moderate' },
    { maxScore: 19, label: 'severe' },
    { maxScore: 31, label: 'very severe' },
  ],
  subscores: [
    { key: 'wpi', label: 'Painful areas (WPI)', maxScore: WPI_AREAS.length },
    { key: 'sss', label: 'Symptom severity (SSS)', maxScore: 12 },
    { key: 'regions', label: 'Body regions', maxScore: WPI_REGIONS.length },
  ],
  computeScore,
  meaningfulChange: null,
  referralScore: null,
  resultNote: 'Symptoms come and go, so not meeting the criteria on one day does not undo a diagnosis.',
};
