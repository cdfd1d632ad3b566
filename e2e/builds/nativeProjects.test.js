import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { test } from 'node:test';
import { globSync } from 'tinyglobby';
import { ROOT_DIRECTORY } from '../../dev/scripts/environment.js';
import { runExpo } from '../../dev/scripts/spawnExpo.js';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory.js';

const require = createRequire(import.meta.url);
const { AndroidConfig } = require('expo/config-plugins');
const { default: plist } = require('@expo/plist');

const ANDROID_PERMISSION_USES = {
  ACCESS_BACKGROUND_LOCATION: 'safe zones while the app is closed',
  ACCESS_COARSE_LOCATION: 'location sharing',
  ACCESS_FINE_LOCATION: 'location sharing',
  ACCESS_NETWORK_STATE: 'reconnecting',
  CAMERA: 'flyers and photos',
  FOREGROUND_SERVICE: 'location sharing',
  FOREGROUND_SERVICE_LOCATION: 'location sharing',
  INTERNET: 'Firebase',
  POST_NOTIFICATIONS: 'notifications and reminders',
  READ_CALENDAR: 'the calendar mirror',
  RECEIVE_BOOT_COMPLETED: 'reminders and background tasks after a restart',
  USE_EXACT_ALARM: 'reminders',
  VIBRATE: 'haptics',
  WRITE_CALENDAR: 'the calendar mirror',
  WRITE_EXTERNAL_STORAGE: "expo-image-picker's camera before Android 10",
};

const IOS_USAGE_KEYS = [
  'Calendars',
  'CalendarsFullAccess',
  'Camera',
  'LocationAlwaysAndWhenInUse',
  'LocationWhenInUse',
  'PhotoLibrary',
].map((name) => `NS${name}UsageDescription`);

/** expo-dev-client adds this key, and a build phase that strips it from release builds. */
const DEBUG_USAGE_KEY = 'NSLocalNetworkUsageDescription';

/** Merges the app's permissions with those of the libraries' manifests, as Gradle does. */
async function getMergedPermissions(appManifestPath) {
  const libraryManifestPaths = globSync('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml', {
    cwd: ROOT_DIRECTORY,
    absolute: true,
  });
  const manifests = await Promise.all(
    [...libraryManifestPaths, appManifestPath].map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  const names = new Set();
  for (const { $: attributes } of manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? [])) {
    const name = attributes['android:name'].replace('android.permission.', '');
    if (attributes['tools:node'] === 'remove') names.delete(name);
    else names.add(name);
  }
  return names;
}

test('expo prebuild generates both native projects', async (context) => {
  const directory = createTemporaryDirectory(context);
  const cwd = join(directory, 'mobile');
  cpSync(join(ROOT_DIRECTORY, 'mobile'), cwd, {
    recursive: true,
    filter: (path) => !/mobile.(android|ios)$/.test(path),
  });
  symlinkSync(join(ROOT_DIRECTORY, 'node_modules'), join(directory, 'node_modules'));
  await runExpo(['prebuild', '--no-install'], { cwd });

  const readText = (path) => readFileSync(join(cwd, path), 'utf8');
  const manifestPath = 'android/app/src/main/AndroidManifest.xml';
  const manifest = readText(manifestPath);
  const infoPlist = plist.parse(readText('ios/Porchlight/Info.plist'));
  const xcodeProject = readText('ios/Porchlight.xcodeproj/project.pbxproj');

  await context.test('requests only the Android permissions that a feature uses', async () => {
    assert.deepEqual(
      await getMergedPermissions(join(cwd, manifestPath)),
      new Set(Object.keys(ANDROID_PERMISSION_USES)),
    );
  });

  await context.test('requests only the iOS permissions that a feature uses, each with its own text', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(new Set(usageKeys), new Set([...IOS_USAGE_KEYS, DEBUG_USAGE_KEY]));
    for (const key of IOS_USAGE_KEYS) assert.match(infoPlist[key], /^Porchlight /);
    assert.ok(xcodeProject.includes(`Delete :${DEBUG_USAGE_KEY}`));
    assert.deepEqual(Object.keys(plist.parse(readText('ios/Porchlight/Porchlight.entitlements'))), [
      'com.apple.security.application-groups',
    ]);
  });

  await context.test('translates the text of each iOS permission into Spanish', () => {
    const strings = readText('ios/Porchlight/Supporting/es.lproj/InfoPlist.strings');
    for (const key of IOS_USAGE_KEYS) assert.match(strings, new RegExp(`${key}"? = "Porchlight `));
    assert.ok(xcodeProject.includes('InfoPlist.strings'));
  });

  await context.test('declares the background modes, the widgets and the link scheme', () => {
    assert.deepEqual(infoPlist.UIBackgroundModes.sort(), ['fetch', 'location', 'processing']);
    assert.ok(xcodeProject.includes('TodayWidget.swift'));
    assert.ok(manifest.includes('android.appwidget.provider'));
    assert.ok(infoPlist.CFBundleURLTypes.some(({ CFBundleURLSchemes }) => CFBundleURLSchemes.includes('porchlight')));
    assert.ok(manifest.includes('android:scheme="porchlight"'));
  });

  await context.test('permits no cleartext traffic and no Android backup', () => {
    assert.deepEqual({ ...infoPlist.NSAppTransportSecurity }, { NSAllowsArbitraryLoads: false });
    assert.ok(manifest.includes('android:usesCleartextTraffic="false"'));
    assert.ok(manifest.includes('android:allowBackup="false"'));
  });

  await context.test('raises the AsyncStorage limit and preloads the text recognition model on Android', () => {
    assert.match(readText('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=200$/m);
    assert.match(manifest, /com\.google\.mlkit\.vision\.DEPENDENCIES" android:value="[^"]*ocr/);
  });
});
