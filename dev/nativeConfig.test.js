import { execSync } from 'node:child_process';
import path from 'node:path';

function runExpoCommand(command) {
  const output = execSync(`npx ${command} --json`, {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, EXPO_NO_DOTENV: '1', EXPO_OFFLINE: '1', GOOGLE_MAPS_API_KEY: '' },
  });
  return JSON.parse(output);
}

let ios;
let android;

beforeAll(() => {
  ({ ios, android } = runExpoCommand('expo config --type introspect')._internal.modResults);
});

const findByName = (elements, name) => elements.find(({ $ }) => $['android:name'] === name)?.$;
const getManifest = () => android.manifest.manifest;

test('iOS has only the time-sensitive notifications entitlement', () => {
  expect(ios.entitlements).toEqual({
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});

test('iOS runs in the background only for location', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['location']);
});

test.each([
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
])('iOS has the app’s own %s', (key) => {
  expect(ios.infoPlist[key]).toMatch(/^Haulbook /);
});

test.each(['ACCESS_BACKGROUND_LOCATION', 'FOREGROUND_SERVICE_LOCATION', 'SCHEDULE_EXACT_ALARM'])(
  'Android declares %s',
  (name) => {
    const permission = findByName(getManifest()['uses-permission'], `android.permission.${name}`);

    expect(permission).toEqual({ 'android:name': `android.permission.${name}` });
  },
);

test.each(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])('Android removes %s', (name) => {
  const permission = findByName(getManifest()['uses-permission'], `android.permission.${name}`);

  expect(permission['tools:node']).toBe('remove');
});

test('Android has a Maps key entry when GOOGLE_MAPS_API_KEY is not set', () => {
  const [application] = getManifest().application;

  const entry = findByName(application['meta-data'], 'com.google.android.geo.API_KEY');

  expect(entry['android:value']).toBe('not-set');
});

test('Android links the exact alarms module', () => {
  const { modules } = runExpoCommand('expo-modules-autolinking resolve --platform android');

  expect(JSON.stringify(modules)).toContain('au.com.haulbook.exactalarms.ExactAlarmsModule');
});
