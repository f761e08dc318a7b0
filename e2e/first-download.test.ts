import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { WEB_DIR } from './support/pages';

/** With the page, the first replies and the icon font, 560 kB. */
const MOST_BYTES = 527_000;

const page = readFileSync(path.join(WEB_DIR, 'index.html'), 'utf8');
const scripts = [...page.matchAll(/<script src="([^"]+)"/g)].map(([, file]) => path.join(WEB_DIR, file));
const code = scripts.map((file) => readFileSync(file, 'utf8')).join('');

test('the page starts with one script, since Expo adds to it whatever two later downloads share', () => {
  expect(scripts).toHaveLength(1);
});

test('that script is small enough, and asks to be compiled as it arrives', () => {
  expect(statSync(`${scripts[0]}.br`).size).toBeLessThan(MOST_BYTES);
  expect(code.slice(0, code.indexOf('\n'))).toBe('//# allFunctionsCalledOnLoad');
});

test.each(['[Immer] minified error', 'Minified Redux error', 'Minified Redux Toolkit error'])(
  'the library that says "%s" is in it once',
  (message) => expect(code.split(message).length - 1).toBe(1),
);
