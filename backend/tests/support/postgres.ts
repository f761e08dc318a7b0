import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chmodSync, existsSync, mkdtempSync, readdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

/** The folder with `initdb`, from POSTGRES_BIN, Debian's layout or PATH. */
export function findPostgres() {
  const debian = '/usr/lib/postgresql';
  const versions = existsSync(debian) ? readdirSync(debian).sort((a, b) => Number(b) - Number(a)) : [];
  const folders = [
    process.env.POSTGRES_BIN,
    ...versions.map((version) => path.join(debian, version, 'bin')),
    ...(process.env.PATH ?? '').split(path.delimiter),
  ];
  return folders.find((folder) => folder && existsSync(path.join(folder, 'initdb')));
}

export function freePort() {
  return new Promise<number>((resolve) => {
    const probe = createServer().listen(0, '127.0.0.1', () => {
      const { port } = probe.address();
      probe.close(() => resolve(port));
    });
  });
}

/** A throw-away cluster on loopback. */
export async function startCluster({ durable = false } = {}) {
  const bin = findPostgres();
  if (!bin) throw new Error('PostgreSQL is not installed. Install it, or set POSTGRES_BIN.');
  const folder = mkdtempSync(path.join(tmpdir(), 'agency-postgres-'));
  const data = path.join(folder, 'data');
  // PostgreSQL refuses to run as root.
  const asRoot = process.getuid?.() === 0;
  if (asRoot) chmodSync(folder, 0o777);
  const run = (program, ...args) => {
    const [command, ...rest] = [
      ...(asRoot ? ['runuser', '-u', 'postgres', '--'] : []),
      path.join(bin, program),
      ...args,
    ];
    execFileSync(command, rest, { cwd: folder, stdio: 'pipe' });
  };
  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -N 400 ${durable ? '' : '-F -c synchronous_commit=off -c full_page_writes=off -c wal_level=minimal -c max_wal_senders=0 -c autovacuum=off'}`;
  const start = () => run('pg_ctl', '-D', data, '-o', options, '-l', path.join(folder, 'log'), '-w', 'start');
  const halt = () => run('pg_ctl', '-D', data, '-m', 'immediate', '-w', 'stop');
  run('initdb', '-D', data, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    halt,
    async remove() {
      halt();
      await rm(folder, { recursive: true, force: true });
    },
  };
}

/** A new database on a cluster: empty, or a copy of `template`. Returns its address. */
export async function createDatabase(clusterUrl, template = 'template0') {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name} template ${template}`);
  await client.end();
  return new URL(name, clusterUrl).href;
}
