import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {createRequire} from 'node:module';
import {test} from 'node:test';
import {EXPO_CLI, OFFLINE_EXPO_ENV} from '../../dev/expo.js';

const require = createRequire(import.meta.url);
const {AndroidConfig} = require('expo/config-plugins');
const {dependencies} = require('../../package.json');

const configJson = execFileSync(
  process.execPath,
  [EXPO_CLI, 'config', '--type', 'introspect', '--json'],
  {env: {...process.env, ...OFFLINE_EXPO_ENV}},
);
const {android, ios} = JSON.parse(configJson)._internal.modResults;

const readLibraryManifests = () =>
  Promise.all(
    Object.keys(dependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(path => existsSync(path))
      .map(path => AndroidConfig.Manifest.readAndroidManifestAsync(path)),
  );

/** Returns the permission names that remain after Gradle merges `manifests`. */
const mergePermissions = manifests => {
  const permissions = manifests
    .flatMap(({manifest}) => manifest['uses-permission'] ?? [])
    .map(element => element.$);
  const names = new Set(
    permissions.map(attributes => attributes['android:name']),
  );
  for (const attributes of permissions) {
    if (attributes['tools:node'] === 'remove') {
      names.delete(attributes['android:name']);
    }
  }
  return [...names].sort();
};

test('Android declares exactly the permissions that the app uses', async () => {
  const manifests = [android.manifest, ...(await readLibraryManifests())];
  assert.deepEqual(mergePermissions(manifests), [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    // expo-image-picker requires it to take a photo before Android 10.
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android does not mirror the layout', () => {
  const [application] = android.manifest.manifest.application;
  assert.equal(application.$['android:supportsRtl'], 'false');
});

test('iOS declares exactly the usage descriptions that the app needs', () => {
  const keys = Object.keys(ios.infoPlist).filter(key =>
    key.endsWith('UsageDescription'),
  );
  assert.deepEqual(keys.sort(), [
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('iOS declares no background mode', () => {
  assert.equal(ios.infoPlist.UIBackgroundModes, undefined);
});
