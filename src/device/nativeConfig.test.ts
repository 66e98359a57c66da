import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { beforeAll, expect, test } from 'vitest';

import { dependencies } from '../../package.json';

let config, manifest, infoPlist;

// Runs every config plugin, as a store build would, with no native SDK.
beforeAll(() => {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  config = JSON.parse(
    execFileSync(process.execPath, [cli, 'config', '--type', 'introspect', '--json'], {
      env,
      encoding: 'utf8',
    }),
  );
  manifest = config._internal.modResults.android.manifest.manifest;
  infoPlist = config._internal.modResults.ios.infoPlist;
}, 120_000);

const permissions = (removed) =>
  manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
    .map(({ $ }) => $['android:name']);

test('Android asks for the network, its state and vibration, and nothing else', () => {
  expect(permissions(false).sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('no library brings a permission of its own into the build', () => {
  const manifests = Object.keys(dependencies).map(
    (name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`,
  );
  const asked = manifests
    .filter(existsSync)
    .flatMap((path) => readFileSync(path, 'utf8').match(/android\.permission\.\w+/g) ?? []);
  expect(asked).toContain('android.permission.VIBRATE');
  expect([...permissions(false), ...permissions(true)]).toEqual(expect.arrayContaining(asked));
});

test('history stays out of both systems’ cloud backups', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('iOS uses the scene life cycle, without which a build made with Xcode 27 does not launch', () => {
  const { UIWindowSceneSessionRoleApplication } = infoPlist.UIApplicationSceneManifest.UISceneConfigurations;
  expect(UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
});

test('iOS can prompt only for the share sheet’s Save Image, and declares nothing collected', () => {
  expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSPhotoLibraryAddUsageDescription',
  ]);
  expect(config.ios.privacyManifests).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('there is no update service, analytics or crash reporter', () => {
  expect(config.updates.enabled).toBe(false);
  expect(
    Object.keys(dependencies).filter((name) =>
      /updates|insights|analytics|sentry|firebase|bugsnag/.test(name),
    ),
  ).toEqual([]);
});
