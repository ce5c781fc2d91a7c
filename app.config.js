const {
  withEntitlementsPlist,
  withGradleProperties,
  withInfoPlist,
} = require('expo/config-plugins');
const { version } = require('./package.json');

const BRAND_COLOR = '#213EA7';
const APPLICATION_ID = 'au.com.haulbook.app';
const ASYNC_STORAGE_SIZE_MB = 64;
// Google Maps crashes the app when the manifest has no key. With an invalid one the map is blank.
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY || 'not-set';
const BACKGROUND_LOCATION_PURPOSE =
  'Haulbook shows your office where the truck is during a shift, even when the app is closed. It stops when the shift ends.';

// Android caps AsyncStorage at 6 MB by default, which two offline weeks could exceed.
function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((property) => property.key !== key),
      { type: 'property', key, value: String(ASYNC_STORAGE_SIZE_MB) },
    ];
    return gradleConfig;
  });
}

// expo-notifications adds the push entitlement, but every notification here is local.
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

// expo-task-manager adds the fetch mode, and App Review refuses a mode that the app does not use.
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (plistConfig) => {
    const { modResults } = plistConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });
}

const appConfig = {
  name: 'Haulbook',
  slug: 'haulbook',
  scheme: 'haulbook',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Lets a rest alert through the Driving focus.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APPLICATION_ID,
    // A restored backup would hold signed records and photos without the keychain that sends them.
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Expo's template asks to draw over other apps, which only the debug build does.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
  },
  plugins: [
    'expo-font',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F3F3F6',
        dark: { backgroundColor: '#0E1116' },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Haulbook uses the camera to photograph defects and deliveries.',
        photosPermission: 'Haulbook attaches the photos that you choose to your records.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Haulbook notes where you sign records, guides you to stops and shows your office where the truck is during a shift.',
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_PURPOSE,
        locationAlwaysPermission: BACKGROUND_LOCATION_PURPOSE,
        // expo-location links Core Motion, so App Store Connect refuses a build without this text.
        motionUsagePermission: 'Haulbook does not read your motion or fitness activity.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    // iOS uses Apple Maps, which needs no key.
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
  ],
};

// Mods run in reverse order of registration, so these see what the libraries' plugins have added.
module.exports = withAsyncStorageSize(withoutPushEntitlement(withoutBackgroundFetch(appConfig)));
