interface Colors {
  background: string;
  card: string;
  ink: string;
  muted: string;
  line: string;
  accent: string;
  onAccent: string;
  soft: string;
  good: string;
  caution: string;
  danger: string;
}

export type ColorRole = keyof Colors;

export interface Palette {
  colors: Colors;
  /** Eleven colors for severity 0 to 10. Lightness is monotonic, so the ramp reads without color vision. */
  severityRamp: readonly string[];
}

export const LIGHT_PALETTE: Palette = {
  colors: {
    background: '#F6F1EA',
    card: '#FFFCF8',
    ink: '#2A2130',
    muted: '#665C6C',
    line: '#E4DBD3',
    accent: '#5B3A7E',
    onAccent: '#FFFCF8',
    soft: '#ECE3F4',
    good: '#2D6A55',
    caution: '#8A4B12',
    danger: '#A32A3A',
  },
  severityRamp: [
    '#CDF2E0',
    '#CBEAC4',
    '#DCDCA2',
    '#E9C883',
    '#EFAF6F',
    '#EC9668',
    '#DE7C69',
    '#B44C59',
    '#993960',
    '#772C62',
    '#53245A',
  ],
};

export const DARK_PALETTE: Palette = {
  colors: {
    background: '#17131B',
    card: '#221C28',
    ink: '#E9E2EA',
    muted: '#ABA1B1',
    line: '#372F3F',
    accent: '#C3A8E4',
    onAccent: '#17131B',
    soft: '#332843',
    good: '#8CCBB1',
    caution: '#E3B074',
    danger: '#F09AA2',
  },
  severityRamp: [
    '#1F332A',
    '#2C3C28',
    '#424221',
    '#58461E',
    '#6F4921',
    '#824A2C',
    '#944B3E',
    '#C66C74',
    '#D27E9B',
    '#D793C0',
    '#D8ACDF',
  ],
};

const FIRST_INVERTED_SEVERITY = 7;

export function getSeverityColor(palette: Palette, severity: number): string {
  return palette.severityRamp[Math.round(severity)] ?? palette.colors.line;
}

/** The text color that keeps a contrast of at least 4.5 on the ramp color for `severity`. */
export function getSeverityTextRole(severity: number): ColorRole {
  return Math.round(severity) >= FIRST_INVERTED_SEVERITY ? 'onAccent' : 'ink';
}
