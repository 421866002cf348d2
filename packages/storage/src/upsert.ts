import { sql, type Column, type SQL } from 'drizzle-orm';

/** The `set` of an upsert that overwrites each of `columns` with the inserted row's value. */
export function buildUpsertAssignments(columns: Record<string, Column>): Record<string, SQL> {
  return Object.fromEntries(
    Object.entries(columns).map(([key, column]) => [key, sql`excluded.${sql.identifier(column.name)}`]),
  );
}
