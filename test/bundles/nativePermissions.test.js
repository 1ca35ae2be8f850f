import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { runExpo } from '../../dev/commands/runExpo.js';
import { RELEASE_ENVIRONMENT } from './releaseEnvironment.js';

const ROOT_URL = new URL('../../', import.meta.url);

const output = await runExpo('app', ['config', '--type', 'introspect', '--json'], {
  environment: RELEASE_ENVIRONMENT,
  isQuiet: true,
});
const config = JSON.parse(output);
const { ios, android } = config._internal.modResults;

/** Gradle merges these into the app's manifest. */
function listLibraryPermissions() {
  const { packages } = JSON.parse(readFileSync(new URL('package-lock.json', ROOT_URL)));
  return Object.keys(packages)
    .map((path) => new URL(`./${path}/android/src/main/AndroidManifest.xml`, ROOT_URL))
    .filter(existsSync)
    .flatMap((url) => [
      ...readFileSync(url, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

test('iOS has a purpose string for each protected API that the app or its libraries link', () => {
  // A build phase of expo-dev-client removes its local network key from release builds.
  const { NSLocalNetworkUsageDescription, ...releaseInfo } = ios.infoPlist;
  const usageKeys = Object.keys(releaseInfo).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), [
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of usageKeys) assert.match(ios.infoPlist[key], /^Hob & Hatch /);
});

test('Android declares only the permissions that the app uses', () => {
  const entries = android.manifest.manifest['uses-permission'].map((element) => element.$);
  const permissions = new Set([
    ...entries.map((entry) => entry['android:name']),
    ...listLibraryPermissions(),
  ]);
  for (const entry of entries)
    if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);

  assert.deepEqual([...permissions].map((name) => name.replace('android.permission.', '')).sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'WAKE_LOCK',
    // expo-image-picker needs it to take a photo on Android 9 and older.
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS adopts the scene life cycle', () => {
  const [scene] =
    ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
});

test('both platforms take their build number from the version and APP_BUILD_REVISION', () => {
  const parts = [...config.version.split('.'), RELEASE_ENVIRONMENT.APP_BUILD_REVISION];
  const expectedBuildNumber = Number(parts.map((part) => part.padStart(2, '0')).join(''));
  assert.equal(ios.infoPlist.CFBundleVersion, String(expectedBuildNumber));
  assert.equal(config.android.versionCode, expectedBuildNumber);
});

test('universal links and Apple Pay are in the iOS entitlements', () => {
  assert.deepEqual(ios.entitlements['com.apple.developer.associated-domains'], ['applinks:shop.example']);
  assert.deepEqual(ios.entitlements['com.apple.developer.in-app-payments'], [
    RELEASE_ENVIRONMENT.APPLE_PAY_MERCHANT_ID,
  ]);
});
