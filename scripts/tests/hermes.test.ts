import { execFileSync } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import { build } from 'esbuild';
import { expect, test } from 'vitest';
import { scratchFolder } from '../../backend/tests/support/process';
import { ROOT } from '../steps.mjs';

const BUILDS = {
  'linux x64': 'linux64-bin',
  'darwin x64': 'osx-bin',
  'darwin arm64': 'osx-bin',
  'win32 x64': 'win64-bin',
};
const folder = BUILDS[`${process.platform} ${process.arch}`];

test.runIf(folder)("the rules pass their tests on Hermes, compiled as the phone app's are", async () => {
  const tests = readdirSync(path.join(ROOT, 'core/src'), { recursive: true }).filter((file) =>
    file.endsWith('.test.ts'),
  );
  const files = [
    'scripts/hermes/engine.js',
    'core/tests/seed.ts',
    ...tests.map((file) => `core/src/${file}`),
  ];
  const { outputFiles } = await build({
    stdin: {
      contents: files.map((file) => `import ${JSON.stringify(`./${file}`)};`).join(''),
      resolveDir: ROOT,
    },
    alias: { vitest: path.join(ROOT, 'scripts/hermes/vitest.js') },
    define: { 'process.env': '{}' },
    bundle: true,
    ignoreAnnotations: true,
    target: 'es2020',
    write: false,
  });
  const { code } = await transformAsync(outputFiles[0].text, {
    filename: 'tests.js',
    presets: [
      [
        '@react-native/babel-preset',
        { enableBabelRuntime: false, unstable_transformProfile: 'hermes-stable' },
      ],
    ],
    compact: true,
  });
  const script = path.join(scratchFolder(), 'tests.js');
  writeFileSync(script, code);

  const output = execFileSync(
    path.join(ROOT, 'node_modules/hermes-engine-cli', folder, 'hermes'),
    ['-w', script],
    { encoding: 'utf8' },
  );
  const results = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(results.filter(({ error }) => error)).toEqual([]);
  expect(results.length).toBeGreaterThan(tests.length);
});
