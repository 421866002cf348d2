import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';

function runInspectScores(...fileContents: unknown[]) {
  const directory = mkdtempSync(join(tmpdir(), 'inspect-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const filePaths = fileContents.map((content, index) => {
    const filePath = join(directory, `${index}.json`);
    writeFileSync(filePath, JSON.stringify(content));
    return filePath;
  });
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', join(import.meta.dirname, 'main.ts'), 'scores', ...filePaths],
    { encoding: 'utf8' },
  );
}

it('prints one line of JSON for each file, in order', () => {
  const { stdout } = runInspectScores(
    [{ type: 'GAD7', answers: Array(7).fill(1) }],
    [{ type: 'PHQ8', answers: Array(8).fill(2) }],
  );
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([[{ score: 7, band: 'mild' }], [{ score: 16, band: 'moderately severe' }]]);
});

it('exits with status 1 and names a missing answer', () => {
  const result = runInspectScores([{ type: 'GAD7', answers: [1] }]);
  expect(result).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining('GAD-7 item 2') });
});
