const { withDangerousMod } = require('expo/config-plugins');

const { applicationId } = require('./config/application.json');
const { version } = require('./package.json');

const ACCENT_COLOR = '#3DEFE9';
// Password reset links use another path of the same domain, and must open in the browser.
const APP_LINK_PATH_PREFIXES = ['/__/auth/links', '/runs/', '/clubs/'];

const BLOCKED_ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_FINE_LOCATION',
  'READ_CALENDAR',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_CALENDAR',
  'WRITE_EXTERNAL_STORAGE',
].map((permission) => `android.permission.${permission}`);

const {
  EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: authDomain,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: iosClientId,
  GOOGLE_MAPS_ANDROID_API_KEY: androidGoogleMapsApiKey,
  GOOGLE_SERVICES_FILE: googleServicesFile,
} = process.env;

/** Config plugin that fails the native build, but not a JavaScript export, if a variable is unset. */
function withRequiredVariables(config, { platform, variableNames }) {
  return withDangerousMod(config, [
    platform,
    (modConfig) => {
      const missingNames = variableNames.filter((variableName) => !process.env[variableName]);
      if (missingNames.length > 0) {
        throw new Error(
          `The ${platform} build needs ${missingNames.join(', ')}. See .env.example.`,
        );
      }
      return modConfig;
    },
  ]);
}

// The URL scheme is the client id in reverse domain notation. The plugin throws without one.
const googleSignInPlugins = iosClientId
  ? [
      [
        '@react-native-google-signin/google-signin',
        { iosUrlScheme: iosClientId.split('.').reverse().join('.') },
      ],
    ]
  : [];

module.exports = {
  name: 'Kiezrun',
  slug: 'kiezrun',
  scheme: 'kiezrun',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    // From iOS 17 the system's event editor opens without a calendar permission.
    deploymentTarget: '17.0',
    associatedDomains: [`applinks:${authDomain}`],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    // The cache holds meeting points and messages.
    allowBackup: false,
    googleServicesFile: googleServicesFile || undefined,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: APP_LINK_PATH_PREFIXES.map((pathPrefix) => ({
          scheme: 'https',
          host: authDomain,
          pathPrefix,
        })),
      },
    ],
  },
  plugins: [
    [
      withRequiredVariables,
      {
        platform: 'android',
        variableNames: ['EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN', 'GOOGLE_MAPS_ANDROID_API_KEY'],
      },
    ],
    [
      withRequiredVariables,
      {
        platform: 'ios',
        variableNames: ['EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN', 'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID'],
      },
    ],
    ...googleSignInPlugins,
    ['react-native-maps', { androidGoogleMapsApiKey }],
    '@react-native-community/datetimepicker',
    ['expo-calendar', { calendarPermission: false, remindersPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Kiezrun uses the photo you choose as your profile picture.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Kiezrun reads your location once to center the map. It is never stored or shared.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#06716E' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F2F4F7',
        dark: { backgroundColor: '#0E1116' },
      },
    ],
  ],
};
