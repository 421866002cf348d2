import type { DayRange } from '@quiltday/core/calendar/day';
import type { QuestionnaireType } from '@quiltday/core/questionnaires/instrument';
import { INSTRUMENTS } from '@quiltday/core/questionnaires/instruments';
import type { QuestionnaireResult } from '@quiltday/core/questionnaires/result';
import { formatNumber } from '@quiltday/core/text/formatNumber';
import type { ReactNode } from 'react';
import { TimeChart } from './TimeChart';

interface ScoreChartProps {
  type: QuestionnaireType;
  /** Oldest first. */
  results: readonly QuestionnaireResult[];
  range: DayRange;
}

const SPOKEN_SCORE_COUNT = 6;

export function ScoreChart({ type, results, range }: ScoreChartProps): ReactNode {
  const { abbreviation, maxScore } = INSTRUMENTS[type];
  const latestScores = results.slice(-SPOKEN_SCORE_COUNT).map(({ score }) => formatNumber(score));
  return (
    <TimeChart
      summary={`Chart of ${abbreviation} scores. The latest, in order: ${latestScores.join(', ')}.`}
      range={range}
      height={100}
      axis={{ min: 0, max: maxScore }}
      series={[
        {
          color: 'accent',
          points: results.map(({ date, score }) => ({ date, value: score, followsGap: false })),
        },
      ]}
    />
  );
}
