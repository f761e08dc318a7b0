import { execFile } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { EXPO_ENV, ROOT } from '../steps.mjs';

const APP = path.join(ROOT, 'frontend');
const SERVER = 'https://agency.example.com';

function expo(cwd, args, env = {}) {
  const { NODE_ENV, EXPO_PUBLIC_SERVER_URL, ...shell } = process.env;
  return promisify(execFile)(process.execPath, [path.join(ROOT, 'node_modules/expo/bin/cli'), ...args], {
    cwd,
    env: { ...shell, ...EXPO_ENV, ...env },
  });
}

/** Inside the app's folder, where Expo finds its packages and is willing to write. */
function scratchFolder() {
  mkdirSync(path.join(APP, '.cache'), { recursive: true });
  const folder = mkdtempSync(path.join(APP, '.cache/phones-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

function bundle(folder, server) {
  const args = [
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--no-bytecode',
    '--no-minify',
    '--output-dir',
    folder,
  ];
  return expo(APP, args, { EXPO_PUBLIC_SERVER_URL: server });
}

test('both release bundles build, and hold the address of their server', async () => {
  const folder = scratchFolder();
  await bundle(folder, SERVER);
  const scripts = readdirSync(folder, { recursive: true }).filter((file) => /^_expo.*\.js$/.test(file));
  expect(scripts.map((file) => path.basename(path.dirname(file))).sort()).toEqual(['android', 'ios']);
  for (const file of scripts)
    expect(readFileSync(path.join(folder, file), 'utf8').includes(`"${SERVER}"`)).toBe(true);
});

test.each(['', 'http://agency.example.com'])(
  'a release bundle for the server "%s" is refused',
  async (server) => {
    await expect(bundle(scratchFolder(), server)).rejects.toThrow('frontend/.env.production');
  },
);

test('the native projects take their server from the file, and leave the direction to the app', async () => {
  const folder = scratchFolder();
  for (const name of ['app.json', 'app.config.js', 'package.json', 'assets'])
    cpSync(path.join(APP, name), path.join(folder, name), { recursive: true });
  writeFileSync(path.join(folder, '.env.production'), `EXPO_PUBLIC_SERVER_URL=${SERVER}`);
  await expo(folder, [
    'prebuild',
    '--no-install',
    '--template',
    path.join(ROOT, 'node_modules/expo/template.tgz'),
  ]);
  const read = (file) => readFileSync(path.join(folder, file), 'utf8');

  const plist = read('ios/LiveAgency/Info.plist');
  expect(plist).not.toMatch(/ExpoLocalization_\w+RTL|UsageDescription/);
  expect(plist).toMatch(/CFBundleLocalizations<\/key>\s*<array>\s*<string>en<\/string>\s*<string>ar</);
  expect(plist).toContain('<string>liveagency</string>');
  expect(read('ios/LiveAgency/LiveAgency.entitlements')).toContain('applinks:agency.example.com');

  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(read('android/app/src/main/res/values/strings.xml')).not.toMatch(/ExpoLocalization_\w+RTL/);
  expect(manifest).toContain('android:supportsRtl="true"');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:host="agency.example.com" android:path="/join"');
  expect(
    [...manifest.matchAll(/<uses-permission android:name="([^"]+)"\/>/g)].map(([, name]) => name),
  ).toEqual(['android.permission.INTERNET']);
});
