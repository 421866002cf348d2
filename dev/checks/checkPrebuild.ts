import { existsSync } from 'node:fs';
import { cp, symlink } from 'node:fs/promises';
import path from 'node:path';
import { reportAssertions } from './assertions';
import { runExpo } from './expoCli';
import { checkAndroidProject } from './prebuild/androidProject';
import { checkAndroidSurfaces } from './prebuild/androidSurfaces';
import { checkAutolinking } from './prebuild/autolinking';
import { checkIosProject } from './prebuild/iosProject';
import { APP_DIRECTORY, ROOT_DIRECTORY, runInTemporaryDirectory } from './projectFiles';

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'modules', 'package.json', 'plugins', 'targets'];

/** Not the default of 1, so that a target that ignores the build number fails the check. */
const BUILD_NUMBER = '42';

/** What an earlier prebuild may have left in targets/. */
const PREBUILD_OUTPUT_PATTERN = /(\.generated\.swift|Assets\.xcassets|Info\.plist)$/;

/** Prebuild edits the project that it runs in, so it gets a copy. Returns the copy's app directory. */
async function copyApp(workspaceDirectory: string): Promise<string> {
  const appDirectory = path.join(workspaceDirectory, 'apps/mobile');
  for (const name of PREBUILD_INPUTS) {
    await cp(path.join(APP_DIRECTORY, name), path.join(appDirectory, name), {
      recursive: true,
      filter: (sourcePath) => !PREBUILD_OUTPUT_PATTERN.test(sourcePath),
    });
  }
  for (const relativePath of ['node_modules', 'apps/mobile/node_modules']) {
    const targetPath = path.join(ROOT_DIRECTORY, relativePath);
    if (existsSync(targetPath))
      await symlink(targetPath, path.join(workspaceDirectory, relativePath), 'junction');
  }
  return appDirectory;
}

const assertions = await runInTemporaryDirectory(async (workspaceDirectory) => {
  const appDirectory = await copyApp(workspaceDirectory);
  runExpo('cli', ['prebuild', '--clean', '--no-install'], appDirectory, {
    EAS_BUILD_IOS_BUILD_NUMBER: BUILD_NUMBER,
  });
  return [
    ...(await checkIosProject(appDirectory, BUILD_NUMBER)),
    ...(await checkAndroidProject(appDirectory)),
    ...(await checkAndroidSurfaces(appDirectory)),
    ...checkAutolinking(appDirectory),
  ];
});
reportAssertions('Prebuild', assertions);
