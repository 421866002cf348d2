import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { reportAssertions, type Assertion } from './assertions';
import { findSyntaxErrorLines, type NativeLanguage } from './nativeSyntax';
import { APP_DIRECTORY, listFiles, ROOT_DIRECTORY } from './projectFiles';

async function checkFile(language: NativeLanguage, filePath: string): Promise<Assertion> {
  const errorLines = findSyntaxErrorLines(language, await readFile(filePath, 'utf8'));
  return {
    subject: path.relative(ROOT_DIRECTORY, filePath),
    failure: errorLines.length === 0 ? null : `syntax error on line ${errorLines.join(', ')}`,
  };
}

async function checkLanguage(language: NativeLanguage, extension: string): Promise<Assertion[]> {
  const filePaths = [
    ...(await listFiles(path.join(APP_DIRECTORY, 'modules'), extension)),
    ...(await listFiles(path.join(APP_DIRECTORY, 'targets'), extension)),
  ];
  if (filePaths.length === 0) throw new Error(`Found no ${extension} file below ${APP_DIRECTORY}`);
  return Promise.all(filePaths.map((filePath) => checkFile(language, filePath)));
}

reportAssertions('Swift and Kotlin syntax', [
  ...(await checkLanguage('swift', '.swift')),
  ...(await checkLanguage('kotlin', '.kt')),
]);
