import type { ExpoConfig } from 'expo/config';

const APP_ID = 'com.quiltday.app';
const LIGHT_BACKGROUND = '#F6F1EA';
const DARK_BACKGROUND = '#17131B';
const ACCENT = '#5B3A7E';
const FACE_ID_USAGE = 'Quiltday uses Face ID to unlock your diary when the app lock is on.';

if (process.env.EAS_BUILD && !process.env.EXPO_PUBLIC_API_URL) {
  throw new Error('EXPO_PUBLIC_API_URL must be set in the EAS environment');
}

const config: ExpoConfig = {
  name: 'Quiltday',
  slug: 'quiltday',
  scheme: 'quiltday',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: ACCENT,
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    // The widget and watch targets copy this value, and App Store Connect requires them to match the app.
    buildNumber: process.env.EAS_BUILD_IOS_BUILD_NUMBER,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': [`group.${APP_ID}`] },
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: APP_ID,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: LIGHT_BACKGROUND,
    },
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.health.READ_STEPS',
      'android.permission.health.READ_RESTING_HEART_RATE',
      'android.permission.health.READ_HEART_RATE_VARIABILITY',
      'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
      'com.android.vending.BILLING',
    ],
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      // expo-screen-capture declares it to detect screenshots, which the app does not do.
      'android.permission.READ_MEDIA_IMAGES',
    ],
  },
  plugins: [
    ['expo-build-properties', { ios: { enableSceneSupport: true }, android: { minSdkVersion: 26 } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-icon-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT }],
    'expo-background-task',
    // The app is in English, and a mirrored layout would misalign the charts and the body map.
    ['expo-localization', { supportsRTL: false }],
    'expo-sqlite',
    ['expo-local-authentication', { faceIDPermission: FACE_ID_USAGE }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_USAGE, configureAndroidBackup: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Quiltday uses your approximate location to show the air pressure outlook.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // The library links Core Motion, so App Store Connect rejects a build without this string.
        motionUsagePermission: 'Quiltday does not read your motion activity.',
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Quiltday reads your heart rate variability, resting heart rate and steps to compare them with your own usual range.',
        // App Store Connect requires this string even for read-only access.
        NSHealthUpdateUsageDescription: 'Quiltday never writes to Health.',
        background: false,
      },
    ],
    // The react-native-health-connect plugin is omitted: it sends the privacy-policy intents to MainActivity
    // without a URL. PrivacyPolicyActivity in modules/quiltday-surfaces handles them.
    './plugins/withBackupRules',
    './plugins/withSurfaces',
    '@bacons/apple-targets',
  ],
};

export default config;
