import { createTagSchema } from '../../diary/tags';
import { formatCount, formatNumber } from '../../text/formatNumber';
import type { Flare, HelpedRecord } from './flare';

const DEFAULT_HELPED_TAGS = ['rest', 'heat', 'gentle movement', 'a bath', 'extra sleep', 'medication'];

/** The rules for a typed answer to "what helped". */
export const helpedTagSchema = createTagSchema('Type what helped.');

export interface HelpedCount {
  tag: string;
  helpedCount: number;
  flareCount: number;
}

/** The chips to offer: the defaults, then the person's own answers. */
export function listHelpedOptions(records: readonly HelpedRecord[]): string[] {
  return [...new Set([...DEFAULT_HELPED_TAGS, ...records.map((record) => record.tag).sort()])];
}

/** Most frequent first. */
export function countHelpedTags(flares: readonly Flare[]): HelpedCount[] {
  const tags = [...new Set(flares.flatMap((flare) => flare.helpedTags))].sort();
  return tags
    .map((tag) => ({
      tag,
      helpedCount: flares.filter((flare) => flare.helpedTags.includes(tag)).length,
      flareCount: flares.length,
    }))
    .sort((left, right) => right.helpedCount - left.helpedCount);
}

/** "heat, in 3 of 4 flares" */
export function describeHelpedCount({ tag, helpedCount, flareCount }: HelpedCount): string {
  return `${tag}, in ${formatNumber(helpedCount)} of ${formatCount(flareCount, 'flare')}`;
}
