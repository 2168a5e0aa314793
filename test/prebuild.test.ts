import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';

const project = mkdtempSync(join(tmpdir(), 'prebuild-'));
const generated = (path) => readFileSync(join(project, path), 'utf8');

beforeAll(() => {
  for (const path of ['app.json', 'package.json', 'plugins']) cpSync(path, join(project, path), { recursive: true });
  for (const path of ['assets', 'node_modules']) symlinkSync(resolve(path), join(project, path));
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], { cwd: project, env, stdio: 'pipe' });
}, 300_000);

afterAll(() => rmSync(project, { recursive: true }));

test('the Android project asks only for the network and haptics, and allows no backup or cleartext', () => {
  const manifest = generated('android/app/src/main/AndroidManifest.xml');
  expect([...manifest.matchAll(/permission\.(\w+)"(?![^>]*tools:node="remove")/g)].map(([, name]) => name)).toEqual([
    'INTERNET',
    'VIBRATE',
  ]);
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).not.toContain('usesCleartextTraffic');
});

test('the iOS project asks only for photos, and keeps the user’s files out of backups', () => {
  expect(generated('ios/PhotoEmbroidery/Info.plist').match(/\w+UsageDescription/g)).toEqual([
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(generated('ios/PhotoEmbroidery/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
});

test('both projects offer the app for designs and ZIPs in "Open with"', () => {
  const filters = generated('android/app/src/main/AndroidManifest.xml').match(/<intent-filter[^]*?<\/intent-filter>/g);
  const forFiles = filters
    .filter((filter) => filter.includes('action.VIEW') && filter.includes('scheme="content"'))
    .join();
  for (const words of ['"application/octet-stream"', '"application/zip"', String.raw`".*\\.pes"`])
    expect(forFiles).toContain(words);
  const plist = generated('ios/PhotoEmbroidery/Info.plist').replace(/\s/g, '');
  expect(plist).toMatch(
    /LSItemContentTypes<\/key><array><string>([\w.-]+)<.*public\.zip-archive.*UTTypeIdentifier<\/key><string>\1</,
  );
  for (const extension of ['pes', 'jef', 'exp', 'vp3', 'xxx', 'zhs', 'dst'])
    expect(plist).toContain(`<string>${extension}<`);
  // Otherwise the link would lead to the user's own file, which the app deletes after reading.
  expect(plist).toContain('LSSupportsOpeningDocumentsInPlace</key><false/>');
});

test('the iOS project has the scene life cycle, without which iOS 27 ends it at launch', () => {
  expect(generated('ios/PhotoEmbroidery/Info.plist')).toContain('EXExpoAppSceneDelegate');
  expect(generated('ios/PhotoEmbroidery/AppDelegate.swift')).not.toContain('startReactNative');
});

test('Reanimated keeps a finished animation through a stall, and Expo is told not to take it back', () => {
  const { version } = JSON.parse(generated('node_modules/react-native-reanimated/package.json'));
  expect(version.localeCompare('4.5.5', 'en', { numeric: true })).toBeGreaterThanOrEqual(0);
  expect(JSON.parse(generated('package.json')).expo.install.exclude).toContain('react-native-reanimated');
});
