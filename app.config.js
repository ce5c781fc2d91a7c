const { withGradleProperties } = require('expo/config-plugins');
const { version } = require('./package.json');

const BRAND_COLOR = '#213EA7';
const APPLICATION_ID = 'au.com.haulbook.app';
const ASYNC_STORAGE_SIZE_MB = 64;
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

module.exports = withAsyncStorageSize({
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
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    // iOS uses Apple Maps, which needs no key.
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
  ],
});
