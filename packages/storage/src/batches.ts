// SQLite allows 32,766 parameters in a statement, so a batch of this size fits tables of up to 65 columns.
const BATCH_ROW_COUNT = 500;

/** Splits `rows` into non-empty batches that each fit one INSERT statement. */
export function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  const batches: Row[][] = [];
  for (let start = 0; start < rows.length; start += BATCH_ROW_COUNT) {
    batches.push(rows.slice(start, start + BATCH_ROW_COUNT));
  }
  return batches;
}
