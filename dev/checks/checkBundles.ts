import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { reportAssertions } from './assertions';
import { checkBundle, type Bundle } from './bundleRules';
import { runExpo } from './expoCli';
import { APP_DIRECTORY, listFiles, runInTemporaryDirectory } from './projectFiles';

const PLATFORMS = ['ios', 'android'];

// The Hermes compiler for Linux is an x86-64 binary.
const CAN_COMPILE_BYTECODE = process.platform === 'darwin' || !process.arch.startsWith('arm');

async function readBundle(outputDirectory: string, platform: string): Promise<Bundle> {
  const mapPaths = await listFiles(path.join(outputDirectory, '_expo/static/js', platform), '.map');
  const [mapPath] = mapPaths;
  if (mapPath === undefined || mapPaths.length > 1) {
    throw new Error(`Expected one source map for ${platform}, found ${mapPaths.length}`);
  }
  const sourceMap = JSON.parse(await readFile(mapPath, 'utf8')) as { sources: string[] };
  const { size } = await stat(mapPath.replace(/\.map$/, ''));
  return { platform, sizeBytes: size, sourcePaths: sourceMap.sources };
}

const bundles = await runInTemporaryDirectory((temporaryDirectory) => {
  const outputDirectory = path.join(temporaryDirectory, 'export');
  const args = ['export', '--source-maps', '--output-dir', outputDirectory];
  for (const platform of PLATFORMS) args.push('--platform', platform);
  if (!CAN_COMPILE_BYTECODE) args.push('--no-bytecode');
  runExpo('cli', args, APP_DIRECTORY, {
    // The entry point throws without it. The export never contacts this address.
    EXPO_PUBLIC_API_URL: 'https://quiltday.invalid',
    // Metro caches in TMPDIR. A private cache keeps the inlined address out of later builds.
    TMPDIR: temporaryDirectory,
  });
  return Promise.all(PLATFORMS.map((platform) => readBundle(outputDirectory, platform)));
});

const format = CAN_COMPILE_BYTECODE ? 'Hermes bytecode' : 'JavaScript';
for (const { platform, sizeBytes, sourcePaths } of bundles) {
  console.log(
    `${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB of ${format} from ${sourcePaths.length} files`,
  );
}
reportAssertions('Production bundles', bundles.flatMap(checkBundle));
