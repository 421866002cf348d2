import { expectEqual, expectIncluded, type Assertion } from './assertions';

const MAX_BUNDLE_BYTES = 6_500_000;
const ENTRY_PATH = '/apps/mobile/index.ts';
const DEV_PATH_PATTERN = /^\/(dev|node_modules\/@quiltday\/dev)\//;

export interface Bundle {
  platform: string;
  sizeBytes: number;
  /** From the source map. Each path starts with a slash, which stands for the workspace root. */
  sourcePaths: string[];
}

export function checkBundle({ platform, sizeBytes, sourcePaths }: Bundle): Assertion[] {
  const devPaths = sourcePaths.filter((sourcePath) => DEV_PATH_PATTERN.test(sourcePath));
  const sizeFailure = `${sizeBytes} bytes exceeds the limit of ${MAX_BUNDLE_BYTES}`;
  return [
    // This also fails if the format of the paths changes, in which case DEV_PATH_PATTERN would match nothing.
    expectIncluded(`${platform} bundle sources`, sourcePaths, [ENTRY_PATH]),
    expectEqual(`${platform} bundle sources in dev/`, devPaths, []),
    { subject: `${platform} bundle size`, failure: sizeBytes > MAX_BUNDLE_BYTES ? sizeFailure : null },
  ];
}
