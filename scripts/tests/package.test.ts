import { execFile } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { exportOf, importFiles } from '../../backend/tests/imports/exports';
import { clientFor } from '../../backend/tests/support/client';
import { freePort } from '../../backend/tests/support/postgres';
import { scratchFolder, serveInProcess } from '../../backend/tests/support/process';
import { ROOT } from '../steps.mjs';

/** A user's shell: nothing left over from the npm script or the test runner that we run under. */
const shell = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(npm_(?!config_(registry|cache))|VITEST|NODE_ENV$|INIT_CWD$)/.test(name),
  ),
);

async function run(cwd, command, args, env = {}) {
  return (await promisify(execFile)(command, args, { cwd, env: { ...shell, ...env }, maxBuffer: 2 ** 26 }))
    .stdout;
}

/** Offers the checkout's compiled SQLite where its installer looks for a ready one, which saves minutes. */
async function compiledSqlite() {
  const manifest = createRequire(import.meta.url).resolve('better-sqlite3/package.json');
  const { version } = JSON.parse(readFileSync(manifest, 'utf8'));
  const folder = scratchFolder();
  const name = `better-sqlite3-v${version}-node-v${process.versions.modules}-${process.platform}-${process.arch}.tar.gz`;
  await run(path.dirname(manifest), 'tar', [
    'czf',
    path.join(folder, name),
    'build/Release/better_sqlite3.node',
  ]);
  return { npm_config_better_sqlite3_local_prebuilds: folder };
}

const SOURCES = {
  async 'npm pack'(folder) {
    const output = await run(ROOT, 'npm', ['pack', '--silent', '--pack-destination', folder]);
    return path.join(folder, output.trim().split('\n').at(-1));
  },
  async 'a git URL'(folder) {
    const git = (...args) => run(ROOT, 'git', ['--git-dir', folder, ...args]);
    await git('init', '--bare');
    await git('--work-tree', ROOT, 'add', '--all');
    await git(
      '--work-tree',
      ROOT,
      '-c',
      'user.name=Test',
      '-c',
      'user.email=test@example.com',
      'commit',
      '-m',
      'The working tree',
    );
    return `git+${pathToFileURL(folder)}`;
  },
};

test.each(Object.keys(SOURCES))(
  'installed from %s, one command serves the app, an import and a target',
  async (source) => {
    const home = scratchFolder();
    writeFileSync(path.join(home, 'package.json'), '{}');
    await run(home, 'npm', ['install', await SOURCES[source](scratchFolder())], await compiledSqlite());
    const command = path.join(home, 'node_modules/.bin/live-agency');
    expect(await run(home, command, ['--help'])).toContain('rebuild-standings');
    const bundled = path.join(home, 'node_modules/live-agency-manager/backend/dist/bundled.cdx.json');
    const { components } = JSON.parse(readFileSync(bundled, 'utf8'));
    for (const name of ['fastify', 'axios']) {
      const { version } = createRequire(import.meta.url)(`${name}/package.json`);
      expect(components.find((entry) => entry.name === name)).toMatchObject({
        version,
        licenses: [{ expression: 'MIT' }],
      });
    }

    const env = {
      PATH: process.env.PATH,
      PORT: String(await freePort()),
      DATA_DIR: path.join(home, 'data'),
      LOG_LEVEL: 'silent',
    };
    const server = await serveInProcess(env, [command]);
    const [, script] = /<script src="([^"]+)"/.exec(await (await fetch(`${server.url}/creators`)).text());
    expect((await fetch(server.url + script)).headers.get('content-type')).toContain('javascript');

    const body = { email: 'owner@example.com', password: 'a long password', displayName: 'Owner' };
    const owner = clientFor(server, await clientFor(server).call('register', { body }));
    const { today } = await owner.call('createAgency', {
      body: { name: 'Agency', country: 'GB', timeZone: 'UTC' },
    });
    await importFiles(owner, exportOf(today, [{ id: 1, handle: 'demo_a', diamonds: 1_234 }]));
    const [{ id }] = (await owner.call('listCreators')).creators;
    await owner.call('setTargets', {
      body: { month: today.slice(0, 7), targets: [{ creatorId: id, diamondsTarget: 1_000 }] },
    });
    expect(await owner.call('getCreator', { params: { id } })).toMatchObject({
      diamonds: 1_234,
      target: 1_000,
      pace: 'reached',
    });
    expect((await owner.send('getMonthWorkbook')).text.slice(0, 2)).toBe('PK');
    expect(await run(home, command, ['backup'], env)).toContain('.sqlite.gz');
  },
);
