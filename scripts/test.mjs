// npm test [-- stage …] runs every stage, or those named.
import { rmSync } from 'node:fs';
import path from 'node:path';
import { ensureServerBuilt, ensureWebBuilt } from './builds.mjs';
import { ensureInstalled, EXPO_ENV, ROOT, run } from './steps.mjs';

const notes = [];

const STAGES = {
  lint() {
    run('prettier --check --log-level warn .');
    run('eslint --max-warnings 0 .');
    run('depcruise core/src backend/src frontend');
  },
  types() {
    run('tsc');
    run('npm run --silent typecheck --workspace frontend', EXPO_ENV);
  },
  async unit() {
    await ensureServerBuilt();
    run('vitest run --project core --project backend');
  },
  async postgres() {
    const { tsImport } = await import('tsx/esm/api');
    const { findPostgres } = await tsImport('../backend/tests/support/postgres.ts', import.meta.url);
    await ensureServerBuilt();
    if (findPostgres()) run('vitest run --project backend --project postgres', { TEST_DATABASE: 'postgres' });
    else
      notes.push(
        'PostgreSQL is not installed, so the backend was tested on SQLite ONLY. Install it, or set POSTGRES_BIN.',
      );
  },
  screens() {
    run('npm test --silent --workspace frontend', EXPO_ENV);
  },
  phones() {
    const output = 'dist-phones';
    run(
      `expo export frontend --platform ios --platform android --no-bytecode --output-dir .cache/${output}`,
      EXPO_ENV,
    );
    rmSync(path.join(ROOT, 'frontend/.cache', output), { recursive: true });
  },
  browser() {
    ensureWebBuilt();
    run('vitest run --project e2e');
  },
  package() {
    run('vitest run --project package');
  },
};

const named = process.argv.slice(2);
const unknown = named.find((name) => !(name in STAGES));
if (unknown) {
  console.error(`There is no stage "${unknown}". The stages are: ${Object.keys(STAGES).join(', ')}`);
  process.exit(2);
}
const stages = named.length > 0 ? named : Object.keys(STAGES);
ensureInstalled();
for (const name of stages) {
  console.log(`\n── ${name} ──`);
  await STAGES[name]();
}
console.log(['', `Passed: ${stages.join(', ')}`, ...notes].join('\n'));
