import { PBXCopyFilesBuildPhase, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expectEqual, expectIncluded, expectSameMembers, type Assertion } from '../assertions';
import { listFiles } from '../projectFiles';

const APP_GROUP = 'group.com.quiltday.app';
const APP_GROUP_ENTITLEMENT = { 'com.apple.security.application-groups': [APP_GROUP] };

const USAGE_DESCRIPTION_KEYS = [
  'NSFaceIDUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];

const EXPECTED_TARGETS = [
  {
    name: 'Quiltday',
    buildSettings: { PRODUCT_BUNDLE_IDENTIFIER: 'com.quiltday.app' },
    entitlements: {
      ...APP_GROUP_ENTITLEMENT,
      'com.apple.developer.healthkit': true,
      // expo-notifications always adds it, although the app sends no remote notifications.
      'aps-environment': 'development',
    },
    sourceDirectories: ['_shared'],
  },
  {
    name: 'QuiltdayWidgets',
    buildSettings: {
      PRODUCT_BUNDLE_IDENTIFIER: 'com.quiltday.app.widgets',
      IPHONEOS_DEPLOYMENT_TARGET: '17.0',
    },
    entitlements: APP_GROUP_ENTITLEMENT,
    sourceDirectories: ['_shared', 'widget'],
  },
  {
    name: 'QuiltdayWatch',
    buildSettings: {
      PRODUCT_BUNDLE_IDENTIFIER: 'com.quiltday.app.watchkitapp',
      INFOPLIST_KEY_WKCompanionAppBundleIdentifier: 'com.quiltday.app',
      WATCHOS_DEPLOYMENT_TARGET: '10.0',
    },
    entitlements: APP_GROUP_ENTITLEMENT,
    sourceDirectories: ['_shared', 'watch'],
  },
];

/** Relative to targets/: the entry point of each target, and the files that prebuild generates. */
const EXPECTED_TARGET_FILES = [
  '_shared/CommandDirectory.generated.swift',
  '_shared/InboxCommand.generated.swift',
  '_shared/SurfaceFiles.generated.swift',
  'watch/Assets.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
  'watch/Info.plist',
  'watch/QuiltdayWatchApp.swift',
  'widget/Info.plist',
  'widget/QuiltdayWidgetBundle.swift',
];

function checkTarget(target: PBXNativeTarget, expected: (typeof EXPECTED_TARGETS)[number]): Assertion[] {
  const configuration = target.getDefaultConfiguration();
  const buildSettings = new Map(Object.entries(configuration.props.buildSettings));
  const directories = (target.props.fileSystemSynchronizedGroups ?? []).map((group) => group.props.path);
  return [
    ...Object.entries(expected.buildSettings).map(([key, value]) =>
      expectEqual(`${expected.name} ${key}`, buildSettings.get(key), value),
    ),
    expectEqual(`${expected.name} entitlements`, configuration.getEntitlements(), expected.entitlements),
    expectIncluded(`${expected.name} source directories`, directories, expected.sourceDirectories),
  ];
}

function checkAppContents(app: PBXNativeTarget, targets: PBXNativeTarget[]): Assertion[] {
  const embeddedProducts = app.props.buildPhases
    .filter((phase) => PBXCopyFilesBuildPhase.is(phase))
    .flatMap((phase) => phase.props.files.map((file) => file.props.fileRef?.props.path));
  const sourceFiles = app.getSourcesBuildPhase().props.files.map((file) => file.props.fileRef?.props.path);
  // An exception in another target's directory adds that file to the app.
  const filesFromWidget = targets
    .flatMap((target) => target.props.fileSystemSynchronizedGroups ?? [])
    .filter((group) => group.props.path === 'widget')
    .flatMap((group) => group.props.exceptions ?? [])
    .filter(({ props }) => 'target' in props && props.target === app)
    .flatMap(({ props }) => props.membershipExceptions ?? []);
  return [
    expectIncluded('Products embedded in the app', embeddedProducts, [
      'QuiltdayWidgets.appex',
      'QuiltdayWatch.app',
    ]),
    expectIncluded('App sources', sourceFiles, ['Quiltday/QuiltdayShortcuts.swift']),
    expectIncluded('Widget sources shared with the app', filesFromWidget, ['_shared/LogIntents.swift']),
  ];
}

function readInfoPlist(app: PBXNativeTarget): Record<string, unknown> {
  return app.getDefaultConfiguration().getInfoPlist() as Record<string, unknown>;
}

function checkInfoPlist(app: PBXNativeTarget): Assertion[] {
  const infoPlist = readInfoPlist(app);
  const keys = Object.keys(infoPlist);
  const usageKeys = keys.filter((key) => key.endsWith('UsageDescription'));
  const defaultUsageKeys = usageKeys.filter((key) => !String(infoPlist[key]).startsWith('Quiltday '));
  const expectedValues = {
    BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    CFBundleURLTypes: [{ CFBundleURLSchemes: ['quiltday', 'com.quiltday.app'] }],
    RCTAsyncStorageExcludeFromBackup: false,
    UIBackgroundModes: ['fetch', 'processing'],
  };
  return [
    expectSameMembers('Info.plist usage descriptions', usageKeys, USAGE_DESCRIPTION_KEYS),
    expectEqual("Info.plist usage descriptions with a library's default text", defaultUsageKeys, []),
    expectIncluded('Info.plist keys', keys, ['UIApplicationSceneManifest']),
    ...Object.entries(expectedValues).map(([key, value]) =>
      expectEqual(`Info.plist ${key}`, infoPlist[key], value),
    ),
  ];
}

function checkBuildNumbers(app: PBXNativeTarget, targets: PBXNativeTarget[], expected: string): Assertion[] {
  return targets.map((target) => {
    const buildNumber =
      target === app
        ? readInfoPlist(app).CFBundleVersion
        : target.getDefaultBuildSetting('CURRENT_PROJECT_VERSION');
    return expectEqual(`${target.props.name} build number`, String(buildNumber), expected);
  });
}

async function checkSwiftFiles(appDirectory: string): Promise<Assertion[]> {
  const targetsDirectory = path.join(appDirectory, 'targets');
  const filePaths = await listFiles(targetsDirectory, '');
  const relativePaths = filePaths.map((filePath) => path.relative(targetsDirectory, filePath));
  const sourcePath = path.join(appDirectory, 'modules/quiltday-surfaces/ios/Shared/SurfaceFiles.swift');
  const appGroup = /appGroup = "(.*)"/.exec(await readFile(sourcePath, 'utf8'))?.[1];
  return [
    expectIncluded('Files in targets/', relativePaths, EXPECTED_TARGET_FILES),
    expectEqual('SurfaceFiles.appGroup', appGroup, APP_GROUP),
  ];
}

export async function checkIosProject(appDirectory: string, buildNumber: string): Promise<Assertion[]> {
  const project = XcodeProject.open(path.join(appDirectory, 'ios/Quiltday.xcodeproj/project.pbxproj'));
  const targets = project.rootObject.props.targets.filter((target) => PBXNativeTarget.is(target));
  const app = targets.find((target) => target.props.name === 'Quiltday');
  if (!app) throw new Error('The Xcode project has no target named Quiltday');

  return [
    ...EXPECTED_TARGETS.flatMap((expected) => {
      const target = targets.find(({ props }) => props.name === expected.name);
      return target
        ? checkTarget(target, expected)
        : { subject: expected.name, failure: 'missing Xcode target' };
    }),
    ...checkAppContents(app, targets),
    ...checkInfoPlist(app),
    ...checkBuildNumbers(app, targets, buildNumber),
    ...(await checkSwiftFiles(appDirectory)),
  ];
}
