const { version } = require('./package.json');

const APP_ID = 'app.kinme';
const BACKGROUND_COLOR = '#0A0A0F';
const ACCENT_COLOR = '#D9B85C';
const LOCATION_PURPOSE = {
  en: 'Kinme uses your location to plan routes from where you are and to show it on the map.',
  ja: '現在地からの経路検索と、地図での現在地表示に位置情報を使用します。',
};

function assertReleaseApiUrl(apiUrl) {
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https address in a release build, got ${apiUrl}`,
    );
  }
}

module.exports = function createAppConfig() {
  const environment = process.env;
  if (environment.NODE_ENV === 'production') assertReleaseApiUrl(environment.EXPO_PUBLIC_API_URL);

  return {
    name: 'Kinme',
    slug: 'kinme',
    scheme: 'kinme',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: './assets/icon.png',
    locales: {
      en: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PURPOSE.en } },
      ja: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PURPOSE.ja } },
    },
    ios: {
      bundleIdentifier: APP_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APP_ID,
      // A restored backup would hold another phone's passes without its session token.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: BACKGROUND_COLOR,
      },
      // Without it, Android may deliver a reminder minutes after its time.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.READ_MEDIA_IMAGES',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.WRITE_SETTINGS',
      ],
    },
    plugins: [
      'expo-font',
      ['expo-localization', { supportedLocales: ['en', 'ja'] }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_PURPOSE.en,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
      ],
      [
        'react-native-maps',
        {
          iosGoogleMapsApiKey: environment.GOOGLE_MAPS_IOS_KEY,
          androidGoogleMapsApiKey: environment.GOOGLE_MAPS_ANDROID_KEY,
        },
      ],
    ],
  };
};
