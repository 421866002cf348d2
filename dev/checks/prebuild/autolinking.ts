import { expectIncluded, type Assertion } from '../assertions';
import { runExpo } from '../expoCli';

interface AppleResolution {
  modules: { pods: { podName: string }[]; modules: { class: string }[]; appDelegateSubscribers: string[] }[];
}

interface AndroidResolution {
  modules: { projects?: { name: string; modules: { classifier: string }[]; packages: string[] }[] }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, unknown>;
}

function runAutolinking(command: string, platform: string, appDirectory: string): unknown {
  return JSON.parse(runExpo('autolinking', [command, '--platform', platform, '--json'], appDirectory));
}

function checkAppleModules(appDirectory: string): Assertion[] {
  const { modules: packages } = runAutolinking('resolve', 'apple', appDirectory) as AppleResolution;
  const podNames = packages.flatMap(({ pods }) => pods.map((pod) => pod.podName));
  const classNames = packages.flatMap(({ modules, appDelegateSubscribers }) => [
    ...modules.map((module) => module.class),
    ...appDelegateSubscribers,
  ]);
  return [
    expectIncluded('Autolinked pods', podNames, [
      'ExpoBackgroundTask',
      'ExpoLocalAuthentication',
      'ExpoNotifications',
      'ExpoSQLite',
      'QuiltdayBilling',
      'QuiltdaySurfaces',
    ]),
    expectIncluded('Autolinked Swift classes', classNames, [
      'QuiltdayBillingModule',
      'QuiltdaySurfacesModule',
      'SurfacesAppDelegateSubscriber',
    ]),
  ];
}

function checkAndroidModules(appDirectory: string): Assertion[] {
  const resolution = runAutolinking('resolve', 'android', appDirectory) as AndroidResolution;
  const projects = resolution.modules.flatMap((module) => module.projects ?? []);
  const projectNames = projects.map((project) => project.name);
  const classNames = projects.flatMap(({ modules, packages }) => [
    ...modules.map((module) => module.classifier),
    ...packages,
  ]);
  return [
    expectIncluded('Autolinked Gradle projects', projectNames, [
      'expo-background-task',
      'expo-local-authentication',
      'expo-notifications',
      'expo-sqlite',
    ]),
    expectIncluded('Autolinked Kotlin classes', classNames, [
      'expo.modules.healthconnect.HealthConnectPackage',
      'expo.modules.quiltdaybilling.QuiltdayBillingModule',
      'expo.modules.quiltdaysurfaces.QuiltdaySurfacesModule',
    ]),
  ];
}

function checkLibraries(appDirectory: string, platform: string, expectedNames: string[]): Assertion {
  const { dependencies } = runAutolinking('react-native-config', platform, appDirectory) as ReactNativeConfig;
  return expectIncluded(`Autolinked ${platform} libraries`, Object.keys(dependencies), expectedNames);
}

export function checkAutolinking(appDirectory: string): Assertion[] {
  return [
    ...checkAppleModules(appDirectory),
    ...checkAndroidModules(appDirectory),
    checkLibraries(appDirectory, 'ios', [
      '@kingstinct/react-native-healthkit',
      '@react-native-healthkit/core',
      'react-native-nitro-modules',
    ]),
    checkLibraries(appDirectory, 'android', ['react-native-health-connect']),
  ];
}
