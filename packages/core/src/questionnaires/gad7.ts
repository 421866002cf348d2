// Item wording: Spitzer, Kroenke, Williams and Löwe, 2006. Do not edit it.
import { createFrequencyScale } from './frequencyScale';
import type { Instrument } from './instrument';

export const GAD7: Instrument = {
  type: 'GAD7',
  title: 'Anxiety',
  abbreviation: 'GAD-7',
  description: 'Worry and tension over the last 2 weeks.',
  bandSubject: 'anxiety',
  credit: 'GAD-7: Spitzer, Kroenke, Williams and Löwe, 2006.',
  ...createFrequencyScale(
    'Over the last 2 weeks, how often have you been bothered by the following problems?',
    [
      'Feeling nervous, anxious or on edge',
      'Not being able to stop or control worrying',
      'Worrying too much about different things',
      'Trouble relaxing',
      'Being so restless that it is hard to sit still',
      'Becoming easily annoyed or irritable',
      'Feeling afraid as if something awful might happen',
    ],
  ),
  bands: [
    { maxScore: 4, label: 'minimal' },
    { maxScore: 9, label: 'mild' },
    { maxScore: 14, label: 'moderate' },
    { maxScore: 21, label: 'severe' },
  ],
  meaningfulChange: { unit: 'points', amount: 4 },
  resultNote: null,
};
