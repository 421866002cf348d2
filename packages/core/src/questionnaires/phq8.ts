// Item wording: Kroenke et al., 2009. Do not edit it.
import { createFrequencyScale } from './frequencyScale';
import type { Instrument } from './instrument';

export const PHQ8: Instrument = {
  type: 'PHQ8',
  title: 'Low mood',
  abbreviation: 'PHQ-8',
  description: 'Mood and energy over the last 2 weeks.',
  bandSubject: 'low mood',
  credit: 'PHQ-8: Kroenke et al., 2009.',
  ...createFrequencyScale(
    'Over the last 2 weeks, how often have you been bothered by any of the following problems?',
    [
      'Little interest or pleasure in doing things',
      'Feeling down, depressed, or hopeless',
      'Trouble falling or staying asleep, or sleeping too much',
      'Feeling tired or having little energy',
      'Poor appetite or overeating',
      'Feeling bad about yourself - or that you are a failure or have let yourself or your family down',
      'Trouble concentrating on things, such as reading the newspaper or watching television',
      'Moving or speaking so slowly that other people could have noticed. Or the opposite - being so fidgety or restless that you have been moving around a lot more than usual',
    ],
  ),
  bands: [
    { maxScore: 4, label: 'minimal' },
    { maxScore: 9, label: 'mild' },
    { maxScore: 14, label: 'moderate' },
    { maxScore: 19, label: 'moderately severe' },
    { maxScore: 24, label: 'severe' },
  ],
  // Established for PHQ-9.
  meaningfulChange: { unit: 'points', amount: 5 },
  resultNote:
    'The questions on sleep, energy and concentration overlap with fibromyalgia, so they can raise this score even when your mood is fine.',
};
