import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expectEqual, expectIncluded, expectSameMembers, type Assertion } from '../assertions';
import { listFiles } from '../projectFiles';
import { getAttribute, readXmlRoot, selectAttributes, selectElements, type XmlElement } from './xmlElement';

const KOTLIN_PACKAGE = 'expo.modules.quiltdaysurfaces';

/** A component that writes to the diary must be unexported or require a system permission. */
const EXPECTED_COMPONENTS = {
  '.CheckInWidgetProvider': {
    exported: 'false',
    permission: '',
    actions: ['android.appwidget.action.APPWIDGET_UPDATE'],
  },
  '.BadDayTileService': {
    exported: 'true',
    permission: 'android.permission.BIND_QUICK_SETTINGS_TILE',
    actions: ['android.service.quicksettings.action.QS_TILE'],
  },
  '.BadDayShortcutActivity': { exported: 'false', permission: '', actions: [] },
  '.RatingShortcutActivity': { exported: 'false', permission: '', actions: [] },
  '.PrivacyPolicyActivity': {
    exported: 'true',
    permission: '',
    actions: ['androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE'],
  },
  '.ViewPermissionUsageActivity': {
    exported: 'true',
    permission: 'android.permission.START_VIEW_PERMISSION_USAGE',
    actions: ['android.intent.action.VIEW_PERMISSION_USAGE'],
  },
};

function describeComponent(component: XmlElement): object {
  return {
    exported: getAttribute(component, 'android:exported'),
    permission: getAttribute(component, 'android:permission'),
    actions: selectAttributes(component, 'intent-filter/action', 'android:name'),
  };
}

async function checkComponents(mainDirectory: string): Promise<Assertion[]> {
  const manifest = await readXmlRoot(path.join(mainDirectory, 'AndroidManifest.xml'), 'manifest');
  const elements = ['activity', 'activity-alias', 'provider', 'receiver', 'service'].flatMap((tag) =>
    selectElements(manifest, `application/${tag}`),
  );
  const components = new Map(
    elements.map((element) => [getAttribute(element, 'android:name'), describeComponent(element)]),
  );
  const referencedClasses = elements.map(
    (element) => getAttribute(element, 'android:targetActivity') || getAttribute(element, 'android:name'),
  );
  const kotlinPaths = await listFiles(mainDirectory, '.kt');
  const definedClasses = kotlinPaths.map((filePath) => `.${path.basename(filePath, '.kt')}`);
  return [
    expectSameMembers('Android components', [...components.keys()], Object.keys(EXPECTED_COMPONENTS)),
    expectIncluded('Kotlin files of the Android components', definedClasses, referencedClasses),
    ...Object.entries(EXPECTED_COMPONENTS).map(([name, expected]) =>
      expectEqual(`Android component ${name}`, components.get(name), expected),
    ),
  ];
}

async function checkShortcuts(mainDirectory: string): Promise<Assertion[]> {
  const shortcuts = await readXmlRoot(
    path.join(mainDirectory, 'res/xml/quiltday_shortcuts.xml'),
    'shortcuts',
  );
  const ids = selectAttributes(shortcuts, 'shortcut', 'android:shortcutId');
  const packages = selectAttributes(shortcuts, 'shortcut/intent', 'android:targetPackage');
  const classes = selectAttributes(shortcuts, 'shortcut/intent', 'android:targetClass');
  return [
    expectSameMembers('Android shortcuts', ids, ['bad_day', 'pain', 'fatigue']),
    expectSameMembers('Android shortcut packages', packages, ['com.quiltday.app']),
    expectSameMembers('Android shortcut classes', classes, [
      `${KOTLIN_PACKAGE}.BadDayShortcutActivity`,
      `${KOTLIN_PACKAGE}.RatingShortcutActivity`,
    ]),
  ];
}

/** Each match of `pattern` in the files, as `type/name` from its two capture groups. */
async function matchResources(filePaths: string[], pattern: RegExp): Promise<string[]> {
  const sources = await Promise.all(filePaths.map((filePath) => readFile(filePath, 'utf8')));
  return [...sources.join('\n').matchAll(pattern)].map(([, type, name]) => `${type}/${name}`);
}

/** Throws if the file is not well-formed XML. */
async function listDefinedResources(filePath: string): Promise<string[]> {
  const values = await readXmlRoot(filePath, 'resources');
  const directoryName = path.basename(path.dirname(filePath));
  if (directoryName !== 'values') return [`${directoryName}/${path.basename(filePath, '.xml')}`];
  return ['color', 'string', 'style'].flatMap((type) =>
    selectAttributes(values, type, 'name').map((name) => `${type}/${name}`),
  );
}

async function checkResourceReferences(mainDirectory: string): Promise<Assertion> {
  const xmlPaths = await listFiles(mainDirectory, '.xml');
  const definedResources = [
    ...(await Promise.all(xmlPaths.map(listDefinedResources))).flat(),
    ...(await matchResources(xmlPaths, /@\+(id)\/(\w+)/g)),
  ];
  const referencedResources = [
    ...(await matchResources(xmlPaths, /@(\w+)\/(\w+)/g)),
    ...(await matchResources(await listFiles(mainDirectory, '.kt'), /\bR\.(\w+)\.(\w+)/g)),
  ];
  return expectIncluded('Android resources', definedResources, referencedResources);
}

/** Checks the manifest and resources of the quiltday-surfaces module, which only Gradle would merge. */
export async function checkAndroidSurfaces(appDirectory: string): Promise<Assertion[]> {
  const mainDirectory = path.join(appDirectory, 'modules/quiltday-surfaces/android/src/main');
  return [
    ...(await checkComponents(mainDirectory)),
    ...(await checkShortcuts(mainDirectory)),
    await checkResourceReferences(mainDirectory),
  ];
}
