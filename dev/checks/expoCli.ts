import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
const TIMEOUT_MS = 15 * 60_000;

/** Runs one of Expo's executables offline and returns its stdout. Throws, with its output, if it fails. */
export function runExpo(
  executable: 'cli' | 'autolinking',
  args: string[],
  projectDirectory: string,
  environment: Record<string, string> = {},
): string {
  const scriptPath = createRequire(import.meta.url).resolve(`expo/bin/${executable}`);
  const result = spawnSync(process.execPath, [scriptPath, ...args], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
    timeout: TIMEOUT_MS,
  });
  if (result.status !== 0) {
    const reason = result.error?.message ?? `exit status ${result.status ?? result.signal}`;
    throw new Error(`expo ${args.join(' ')} failed (${reason}):\n${result.stdout}${result.stderr}`);
  }
  return result.stdout;
}
