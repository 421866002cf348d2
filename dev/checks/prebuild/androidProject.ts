import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expectEqual, expectIncluded, expectSameMembers, type Assertion } from '../assertions';
import { getAttribute, readXmlRoot, selectAttributes, selectElements, type XmlElement } from './xmlElement';

// Gradle also merges in each library's permissions, unless they are blocked.
const REQUESTED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
  'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
  'android.permission.health.READ_HEART_RATE_VARIABILITY',
  'android.permission.health.READ_RESTING_HEART_RATE',
  'android.permission.health.READ_STEPS',
  'com.android.vending.BILLING',
];

const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const BACKUP_RULES = {
  include: [
    { $: { domain: 'file', path: 'SQLite/' } },
    { $: { domain: 'database', path: 'RKStorage' } },
    { $: { domain: 'database', path: 'RKStorage-wal' } },
  ],
};

function checkPermissions(manifest: XmlElement): Assertion[] {
  const listPermissions = (mergeRule: string): string[] =>
    selectElements(manifest, 'uses-permission')
      .filter((element) => getAttribute(element, 'tools:node') === mergeRule)
      .map((element) => getAttribute(element, 'android:name'));
  return [
    expectSameMembers('Requested Android permissions', listPermissions(''), REQUESTED_PERMISSIONS),
    expectSameMembers('Blocked Android permissions', listPermissions('remove'), BLOCKED_PERMISSIONS),
  ];
}

function checkMainActivity(application: XmlElement): Assertion[] {
  const actions = selectAttributes(application, 'activity/intent-filter/action', 'android:name');
  const schemes = selectAttributes(application, 'activity/intent-filter/data', 'android:scheme');
  const resources = selectAttributes(application, 'activity/meta-data', 'android:resource');
  return [
    expectSameMembers('MainActivity actions', actions, [
      'android.intent.action.MAIN',
      'android.intent.action.VIEW',
    ]),
    expectSameMembers('MainActivity URL schemes', schemes, ['quiltday']),
    expectIncluded('MainActivity metadata', resources, ['@xml/quiltday_shortcuts']),
  ];
}

async function checkBackupRules(application: XmlElement, mainDirectory: string): Promise<Assertion[]> {
  const readRules = async (attribute: string, rootTag: string): Promise<XmlElement> => {
    const resourcePath = getAttribute(application, attribute).replace('@', 'res/');
    // The clone replaces the parser's null prototypes, which a strict comparison would reject.
    return structuredClone(await readXmlRoot(path.join(mainDirectory, `${resourcePath}.xml`), rootTag));
  };
  return [
    expectEqual('android:allowBackup', getAttribute(application, 'android:allowBackup'), 'true'),
    expectEqual(
      'Backup rules up to Android 11',
      await readRules('android:fullBackupContent', 'full-backup-content'),
      BACKUP_RULES,
    ),
    expectEqual(
      'Backup rules from Android 12',
      await readRules('android:dataExtractionRules', 'data-extraction-rules'),
      { 'cloud-backup': [BACKUP_RULES], 'device-transfer': [BACKUP_RULES] },
    ),
  ];
}

export async function checkAndroidProject(appDirectory: string): Promise<Assertion[]> {
  const mainDirectory = path.join(appDirectory, 'android/app/src/main');
  const manifest = await readXmlRoot(path.join(mainDirectory, 'AndroidManifest.xml'), 'manifest');
  const [application = {}] = selectElements(manifest, 'application');
  const properties = await readFile(path.join(appDirectory, 'android/gradle.properties'), 'utf8');
  const buildScript = await readFile(path.join(appDirectory, 'android/app/build.gradle'), 'utf8');
  return [
    expectEqual('Android applicationId', /applicationId '(.*)'/.exec(buildScript)?.[1], 'com.quiltday.app'),
    expectEqual('android.minSdkVersion', /^android\.minSdkVersion=(.*)$/m.exec(properties)?.[1], '26'),
    ...checkPermissions(manifest),
    ...checkMainActivity(application),
    ...(await checkBackupRules(application, mainDirectory)),
  ];
}
