// Usage: npm run -s inspect -- VERB FILE...
import { readFileSync } from 'node:fs';
import { inspectDays } from './inspectDays';
import { inspectFlares } from './inspectFlares';
import { inspectForecasts } from './inspectForecasts';
import { inspectPatterns } from './inspectPatterns';
import { inspectScores } from './inspectScores';

const VERBS = new Map([
  ['days', inspectDays],
  ['patterns', inspectPatterns],
  ['flares', inspectFlares],
  ['forecasts', inspectForecasts],
  ['scores', inspectScores],
]);

const [verb = '', ...filePaths] = process.argv.slice(2);
const inspectFile = VERBS.get(verb);

if (!inspectFile || filePaths.length === 0) {
  console.error(`Usage: npm run -s inspect -- ${[...VERBS.keys()].join('|')} FILE...`);
  process.exit(1);
}

for (const filePath of filePaths) {
  try {
    console.log(JSON.stringify(inspectFile(new TextDecoder().decode(readFileSync(filePath)))));
  } catch (error) {
    console.error(`${filePath}: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}
