import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished } from 'vitest';

/** The shipped bundle, which `npm test` and `npm run build` make. */
const BUNDLE = fileURLToPath(new URL('../../dist/bin/cli.js', import.meta.url));

export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'agency-scratch-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Runs the command line to its end with only the given settings. */
export function cli(env, ...args) {
  return new Promise<{ code: number; output: string }>((resolve) => {
    execFile(process.execPath, [BUNDLE, ...args], { env }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, output: (stdout + stderr).trim() }),
    );
  });
}

/** A server in its own process, on the real clock, once it answers. `env` must name a PORT. */
export async function serveInProcess(
  env,
  [command, ...args] = [process.execPath, BUNDLE, 'serve', '--api-only'],
) {
  const child = spawn(command, args, { env, cwd: tmpdir(), stdio: ['ignore', 'ignore', 'inherit'] });
  const exited = once(child, 'exit');
  const stop = async (signal = 'SIGTERM') => {
    child.kill(signal);
    return (await exited)[0];
  };
  onTestFinished(() => stop('SIGKILL'));
  const url = `http://localhost:${env.PORT}`;
  const health = () =>
    fetch(`${url}/api/health`).then(
      ({ status }) => status,
      () => 0,
    );
  await expect.poll(health, { timeout: 60_000, interval: 20 }).toBe(200);
  return { url, pid: child.pid, stop };
}
