// Metro cannot import .sql files, so drizzle-kit's output is bundled as one JSON array of statement lists.
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { writeFileSync } from 'node:fs';

const migrations = readMigrationFiles({ migrationsFolder: 'drizzle' }).map((migration) =>
  migration.sql.map((statement) => statement.trim()),
);
writeFileSync('src/migrations.json', `${JSON.stringify(migrations, null, 2)}\n`);
