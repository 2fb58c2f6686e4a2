import { existsSync } from 'node:fs';
import { copyFile, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { MOBILE_DIRECTORY, runExpo } from '../dev/release/expoCli';

const { parse: parsePlist } = createRequire(import.meta.url)('@expo/plist').default;

let projectDirectory;

const resolveProjectFile = (relativePath) => path.join(projectDirectory, relativePath);
const readProjectFile = (relativePath) => readFile(resolveProjectFile(relativePath), 'utf8');

// Prebuild rewrites its project, so it runs on a copy that uses the app's configuration. The copy is
// inside the repository, where autolinking finds the same modules as for the app.
beforeAll(async () => {
  projectDirectory = await mkdtemp(path.join(import.meta.dirname, '.prebuild-'));
  const configPath = JSON.stringify(path.join(MOBILE_DIRECTORY, 'app.config.ts'));
  await writeFile(
    resolveProjectFile('app.config.js'),
    `require('tsx/cjs'); module.exports = require(${configPath}).default;`,
  );
  await copyFile(path.join(MOBILE_DIRECTORY, 'package.json'), resolveProjectFile('package.json'));
  await runExpo(projectDirectory, ['prebuild', '--no-install']);
});

afterAll(() => rm(projectDirectory, { recursive: true }));

describe('Android', () => {
  const readManifest = () => readProjectFile('android/app/src/main/AndroidManifest.xml');

  async function listPermissions({ isRemoved }) {
    const elements = [...(await readManifest()).matchAll(/<uses-permission [^>]*\.(\w+)"[^>]*>/g)];
    return elements
      .filter(([element]) => element.includes('tools:node="remove"') === isRemoved)
      .map(([, name]) => name);
  }

  test('requests foreground location, the network and vibration only', async () => {
    expect((await listPermissions({ isRemoved: false })).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test.each([
    'ACCESS_BACKGROUND_LOCATION',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'AD_ID',
  ])('removes %s from the merged manifest', async (permission) => {
    expect(await listPermissions({ isRemoved: true })).toContain(permission);
  });

  test('disables backup', async () => {
    expect(await readManifest()).toContain('android:allowBackup="false"');
  });

  test('excludes the database from device transfer', async () => {
    expect(await readManifest()).toContain('dataExtractionRules="@xml/data_extraction_rules"');
    const rules = await readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml');
    expect(rules).toMatch(/<device-transfer>[^]*<exclude domain="database"[^]*<\/device-transfer>/);
  });

  test('disables Firebase auto-initialisation', async () => {
    expect(await readManifest()).toContain(
      'android:name="firebase_messaging_auto_init_enabled" android:value="false"',
    );
  });

  test('does not allow cleartext traffic', async () => {
    expect(await readManifest()).not.toContain('usesCleartextTraffic="true"');
  });

  test.each(['geo', 'google.navigation', 'waze'])('can query the %s scheme', async (scheme) => {
    const [queries] = (await readManifest()).match(/<queries>[^]*<\/queries>/);
    expect(queries).toContain(`android:scheme="${scheme}"`);
  });

  test('raises the AsyncStorage capacity', async () => {
    expect(await readProjectFile('android/gradle.properties')).toContain(
      'AsyncStorage_db_size_in_MB=50',
    );
  });

  test('bundles the map glyphs', () => {
    expect(existsSync(resolveProjectFile('android/app/src/main/assets/glyphs'))).toBe(true);
  });
});

describe('iOS', () => {
  const readPlist = async (name) => parsePlist(await readProjectFile(`ios/Centilitre/${name}`));

  test('asks for no background, motion or tracking permission', async () => {
    const keys = Object.keys(await readPlist('Info.plist'));
    expect(keys.filter((key) => /UsageDescription|UIBackgroundModes/.test(key))).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  // Expo applies the development client's plugin whenever any workspace installs it.
  test('strips the local network request from a release build', async () => {
    const project = await readProjectFile('ios/Centilitre.xcodeproj/project.pbxproj');
    expect(project).toContain('Strip Local Network Keys for Release');
  });

  test.each([
    ['fr', 'ne quitte jamais'],
    ['en', 'never leaves'],
  ])('explains the location request in %s', async (locale, expectedText) => {
    const strings = await readProjectFile(
      `ios/Centilitre/Supporting/${locale}.lproj/InfoPlist.strings`,
    );
    expect(strings).toContain(expectedText);
  });

  test('does not allow arbitrary cleartext loads', async () => {
    const { NSAppTransportSecurity } = await readPlist('Info.plist');
    expect(NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('can query the navigation apps', async () => {
    const { LSApplicationQueriesSchemes } = await readPlist('Info.plist');
    expect(LSApplicationQueriesSchemes).toEqual(['maps', 'comgooglemaps', 'waze']);
  });

  test('declares no tracking in its privacy manifest', async () => {
    const manifest = await readPlist('PrivacyInfo.xcprivacy');
    expect(manifest.NSPrivacyTracking).toBe(false);
  });

  test('declares the data that the relay holds', async () => {
    const { NSPrivacyCollectedDataTypes } = await readPlist('PrivacyInfo.xcprivacy');
    expect(NSPrivacyCollectedDataTypes.map((entry) => entry.NSPrivacyCollectedDataType)).toEqual([
      'NSPrivacyCollectedDataTypeDeviceID',
      'NSPrivacyCollectedDataTypeOtherDataTypes',
      'NSPrivacyCollectedDataTypeOtherUserContent',
    ]);
  });

  test('bundles the map glyphs', async () => {
    const project = await readProjectFile('ios/Centilitre.xcodeproj/project.pbxproj');
    expect(project).toContain('glyphs in Resources');
  });
});
