import { MAX_RATING } from '../../diary/ratings';
import { REGIONS } from '../../diary/regions';
import { formatCount, formatMean, formatNumber } from '../../text/formatNumber';
import { describeCondition, getFactorLabel } from './describeFactor';
import { METRIC_LABELS, type Comparison, type Pattern } from './pattern';

const SMALLEST_SHOWN_P_VALUE = 0.001;

interface PatternGroup {
  /** Includes the number of days: "After those days (31)". */
  label: string;
  mean: number;
  meanText: string;
}

export interface PatternDescription {
  /** "Steps · next day" */
  heading: string;
  /** "Pain +24% after days with over 8,000 steps" */
  title: string;
  /** Both means and both counts: "Averaged 5.8 regions on 26 days, against 3.7 on 79 others." */
  summary: string;
  groupWith: PatternGroup;
  groupWithout: PatternGroup;
  /** The value of a full bar. */
  scaleMax: number;
}

function describeChange({ metric, meanWith, meanWithout, effectPct }: Comparison): string {
  const isHigher = meanWith > meanWithout;
  const size = Math.abs(meanWith - meanWithout);
  if (metric === 'regionCount') {
    const regionCount = Number(size.toFixed(size < 1 ? 1 : 0));
    return `Pain reaches ${formatCount(regionCount, `${isHigher ? 'more' : 'fewer'} region`)}`;
  }
  if (effectPct === null) return `${METRIC_LABELS[metric]} up from 0 to ${formatMean(meanWith)}`;
  return `${METRIC_LABELS[metric]} ${isHigher ? '+' : '−'}${formatNumber(Math.abs(effectPct), 0)}%`;
}

export function describePattern(pattern: Comparison): PatternDescription {
  const { factor, metric, lagDays, meanWith, meanWithout, nWith, nWithout } = pattern;
  const unit = metric === 'regionCount' ? ' regions' : '';
  const describeGroup = (days: string, mean: number, dayCount: number): PatternGroup => ({
    label: `${lagDays === 0 ? 'On' : 'After'} ${days} (${formatNumber(dayCount)})`,
    mean,
    meanText: formatMean(mean),
  });
  return {
    heading: `${getFactorLabel(factor)} · ${lagDays === 0 ? 'same day' : 'next day'}`,
    title: `${describeChange(pattern)} ${describeCondition(pattern)}`,
    summary: `Averaged ${formatMean(meanWith)}${unit} on ${formatCount(nWith, 'day')}, against ${formatMean(meanWithout)} on ${formatNumber(nWithout)} others.`,
    groupWith: describeGroup('those days', meanWith, nWith),
    groupWithout: describeGroup('other days', meanWithout, nWithout),
    scaleMax: metric === 'regionCount' ? REGIONS.length : MAX_RATING,
  };
}

/** "Pain averaged 5.7 after days with over 8,000 steps (31 days), and 4.6 otherwise (74 days)." */
export function describeComparison(comparison: Comparison): string {
  const { metric, meanWith, meanWithout, nWith, nWithout } = comparison;
  const unit = metric === 'regionCount' ? ' regions' : '';
  return (
    `${METRIC_LABELS[metric]} averaged ${formatMean(meanWith)}${unit} ${describeCondition(comparison)} ` +
    `(${formatCount(nWith, 'day')}), and ${formatMean(meanWithout)} otherwise (${formatCount(nWithout, 'day')}).`
  );
}

/** The paragraphs of "How we know". */
export function describeEvidence(pattern: Pattern, comparisonCount: number): string[] {
  const pValueText =
    pattern.pValue < SMALLEST_SHOWN_P_VALUE
      ? `p < ${formatNumber(SMALLEST_SHOWN_P_VALUE, 3)}`
      : `p = ${formatNumber(pattern.pValue, 3)}`;
  return [
    describeComparison(pattern),
    `A gap this large is unlikely to be chance (Welch’s t-test, ${pValueText}).`,
    `It also passed a stricter check, which allows for one day being much like the next and for the ${formatCount(comparisonCount, 'comparison')} that we made.`,
    'This shows that the two go together in your diary. Something else could be behind both, so talk to your clinician before making a big change.',
  ];
}
