// Formatters are cached because constructing an Intl formatter is slow on Hermes.
const formatters = new Map<string, Intl.NumberFormat>();

function getFormatter(minimumFractionDigits: number, maximumFractionDigits: number): Intl.NumberFormat {
  const key = `${minimumFractionDigits}-${maximumFractionDigits}`;
  const formatter =
    formatters.get(key) ?? new Intl.NumberFormat(undefined, { minimumFractionDigits, maximumFractionDigits });
  formatters.set(key, formatter);
  return formatter;
}

/** Formats in the device's locale with no trailing zeros: "6.5", "8,000". */
export function formatNumber(value: number, maximumFractionDigits: number = 1): string {
  return getFormatter(0, maximumFractionDigits).format(value);
}

/** Formats in the device's locale with exactly one fraction digit: "5.0". */
export function formatMean(value: number): string {
  return getFormatter(1, 1).format(value);
}

/** "1 day", "3 days". */
export function formatCount(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
