import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

const FRONTEND = path.join(import.meta.dirname, '../../../frontend');
const AUTOLINKING = createRequire(import.meta.url).resolve(
  'expo-modules-autolinking/bin/expo-modules-autolinking.js',
);

function linked(expo, platform) {
  const project = mkdtempSync(path.join(tmpdir(), 'agency-linking-'));
  onTestFinished(() => rmSync(project, { recursive: true }));
  cpSync(path.join(FRONTEND, 'store-modules'), path.join(project, 'store-modules'), { recursive: true });
  writeFileSync(path.join(project, 'package.json'), JSON.stringify({ name: 'app', expo }));
  const command = [AUTOLINKING, 'resolve', '--json', '--platform', platform];
  return JSON.stringify(JSON.parse(execFileSync(process.execPath, command, { cwd: project })).modules);
}

test.each(['apple', 'android'])(
  'the store module is linked for %s only when a build asks for it',
  (platform) => {
    const { expo } = JSON.parse(readFileSync(path.join(FRONTEND, 'package.json'), 'utf8'));
    expect(linked(expo, platform)).toBe('[]');
    expect(linked({ autolinking: { nativeModulesDir: './store-modules' } }, platform)).toContain(
      'StoreBillingModule',
    );
  },
);
