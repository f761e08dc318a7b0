import { statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { loadConfig } from '../../src/config/config';
import { freshServer } from '../support/fresh-server';
import { freePort } from '../support/postgres';
import { cli, scratchFolder, serveInProcess } from '../support/process';
import { PRODUCTION } from '../support/production';

test('with nothing set, the server is in local mode on loopback', () => {
  expect(loadConfig({ HOST: '0.0.0.0' })).toMatchObject({ mode: 'local', host: '127.0.0.1' });
  expect(loadConfig({}, { lan: true }).host).toBe('0.0.0.0');
});

test('production names every missing setting at once', () => {
  expect(() => loadConfig({ NODE_ENV: 'production' })).toThrow(
    /PUBLIC_URL[^]*APP_SECRET[^]*SMTP_URL[^]*MAIL_FROM/,
  );
});

test.each([
  ['APP_SECRET', 'short'],
  ['APP_SECRET', 'change-me-change-me-change-me-change-me'],
  ['PUBLIC_URL', 'http://agency.example.com'],
  ['PUBLIC_URL', 'https://agency.example.com/app'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['TRUST_PROXY', '0.0.0.0/0 , loopback'],
  ['DATABASE_URL', 'mysql://localhost/agency'],
  ['NEW_AGENCIES', 'no'],
  ['PORT', 'eighty'],
  ['APP_MODE', 'prod'],
])('production refuses %s=%s', (setting, value) => {
  expect(loadConfig(PRODUCTION).mode).toBe('production');
  expect(() => loadConfig({ ...PRODUCTION, [setting]: value })).toThrow(setting);
});

test('an unusable data folder, port or host stops the start with one clear line', async () => {
  const file = path.join(scratchFolder(), 'a file');
  writeFileSync(file, '');
  expect(await cli({ DATA_DIR: file }, 'serve', '--api-only')).toEqual({
    code: 1,
    output: `DATA_DIR (${file}) is not a folder that this user can write to`,
  });
  const { PORT } = (await freshServer()).env;
  expect(await cli({ DATA_DIR: scratchFolder(), PORT }, 'serve', '--api-only')).toEqual({
    code: 1,
    output: `Port ${PORT} is in use. Stop what is using it, or set PORT to another.`,
  });
  const elsewhere = { ...PRODUCTION, DATA_DIR: scratchFolder(), HOST: '192.0.2.1', LOG_LEVEL: 'silent' };
  expect(await cli(elsewhere, 'serve', '--api-only')).toEqual({
    code: 1,
    output: 'HOST (192.0.2.1) is not an address of this machine',
  });
});

test('only its own user can read the database that the server makes', async () => {
  const DATA_DIR = scratchFolder();
  await serveInProcess({ DATA_DIR, PORT: String(await freePort()) });
  for (const name of ['agency.sqlite', 'agency.sqlite-wal']) {
    expect(statSync(path.join(DATA_DIR, name)).mode & 0o777, name).toBe(0o600);
  }
});
