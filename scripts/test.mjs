// npm test [-- stage …] runs every stage, or those named. Stages overlap, and each prints when it has ended.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism, constants, setPriority } from 'node:os';
import { ensureServerBuilt } from './builds.mjs';
import { ensureInstalled, EXPO_ENV, shellOptions } from './steps.mjs';

// The longest come first, and the last spreads over every core. A `patient` stage has no time-outs, and yields the processor to those that do.
const STAGES = {
  browser: { command: 'vitest run --project e2e', needsWeb: true },
  postgres: {
    command: 'vitest run --project backend --project postgres',
    env: { TEST_DATABASE: 'postgres' },
  },
  lint: {
    command:
      'prettier --check --cache --log-level warn . && depcruise core/src backend/src frontend && eslint --max-warnings 0 .',
    patient: true,
  },
  package: { command: 'vitest run --project builds package', needsWeb: true },
  phones: { command: 'vitest run --project builds phones hermes', patient: true },
  types: { command: 'tsc && npm run --silent typecheck --workspace frontend', patient: true },
  screens: { command: 'npm test --silent --workspace frontend' },
  unit: { command: 'vitest run --project core --project backend' },
};
const WEB_BUILD = { command: 'node scripts/build.mjs' };

const failed = [];

async function runStage(name, { command, env, patient }) {
  const began = Date.now();
  const child = spawn(command, {
    ...shellOptions({ ...EXPO_ENV, ...env }),
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  if (patient) setPriority(child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => output.push(chunk));
  const [status] = await once(child, 'close');
  const seconds = Math.round((Date.now() - began) / 1000);
  console.log(
    `\n── ${name} ${status === 0 ? 'passed' : 'FAILED'} in ${seconds} s ──\n${Buffer.concat(output)}`,
  );
  if (status !== 0) failed.push(name);
  return status === 0;
}

const named = process.argv.slice(2);
const unknown = named.find((name) => !(name in STAGES));
if (unknown) {
  console.error(`There is no stage "${unknown}". The stages are: ${Object.keys(STAGES).join(', ')}`);
  process.exit(2);
}
ensureInstalled();
await ensureServerBuilt();
const { tsImport } = await import('tsx/esm/api');
const { findPostgres } = await tsImport('../backend/tests/support/postgres.ts', import.meta.url);

const wanted = named.length > 0 ? named : Object.keys(STAGES);
const stages = wanted.filter((name) => name !== 'postgres' || findPostgres());
console.log(`Running: ${stages.join(', ')}`);
const waiting = stages.values();
let webBuilt;
async function lane() {
  for (const name of waiting) {
    const ready = !STAGES[name].needsWeb || (await (webBuilt ??= runStage('web build', WEB_BUILD)));
    if (ready) await runStage(name, STAGES[name]);
  }
}
await Promise.all(Array.from({ length: Math.max(2, availableParallelism() - 1) }, lane));

if (stages.length < wanted.length)
  console.log(
    'PostgreSQL is not installed, so the backend was tested on SQLite ONLY. Install it, or set POSTGRES_BIN.',
  );
console.log(failed.length > 0 ? `Failed: ${failed.join(', ')}` : `Passed: ${stages.join(', ')}`);
process.exitCode = failed.length > 0 ? 1 : 0;
