import { sql } from 'drizzle-orm';
import type { Database } from '../store';

/** The size of the database file, which is what the OS backup copies. */
export async function getDatabaseSizeBytes(db: Database): Promise<number> {
  const [sizeBytes] = await db.get<[number]>(
    sql`SELECT page_count * page_size FROM pragma_page_count(), pragma_page_size()`,
  );
  return sizeBytes;
}
