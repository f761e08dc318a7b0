#!/usr/bin/env node
import { LIMITS } from '@agency/core/contract/limits';
import { InvalidArgumentError, program } from 'commander';
import { SetupError } from '../config/config';
import { RELEASE } from '../release';
import * as operator from './operator';
import { serve } from './serve';

function wholeNumberUpTo(most: number): (typed: string) => number {
  return (typed) => {
    if (/^[1-9]\d*$/.test(typed) && Number(typed) <= most) return Number(typed);
    throw new InvalidArgumentError(`Expected a whole number from 1 to ${most}.`);
  };
}

function printing<Args extends unknown[]>(
  command: (...args: Args) => Promise<string>,
): (...args: Args) => Promise<void> {
  return async (...args) => console.log(await command(...args));
}

program
  .name('live-agency')
  .description('Live Streaming Agency Manager. Settings are environment variables: see docs/hosting.md.')
  .version(RELEASE);
program
  .command('serve', { isDefault: true })
  .description('serve the app and its API (the default)')
  .option('--api-only', 'leave out the web app')
  .option('--lan', 'in local mode, let phones on the same network in')
  .action(serve);
program
  .command('backup')
  .description('back up the SQLite database, also while it is in use')
  .action(printing(operator.backUpNow));
program
  .command('restore <file>')
  .description('restore a backup into a new DATA_DIR')
  .action(printing(operator.restoreBackup));
program
  .command('rebuild-standings')
  .description('work out all standings again from figures and targets')
  .action(printing(operator.rebuildAllStandings));
program
  .command('grant-plan <owner-email-or-agency-id>')
  .description('give an agency a plan without a store')
  .option('--seats <number>', 'agents it may have', wholeNumberUpTo(LIMITS.seats), LIMITS.seats)
  .option('--months <number>', 'how long it lasts', wholeNumberUpTo(1200), 12)
  .action(printing(operator.grantPlanTo));
program
  .command('sign-in-link <email>')
  .description('print a single-use sign-in link')
  .action(printing(operator.signInLink));
program
  .command('move-to-postgres')
  .description('copy the SQLite installation in DATA_DIR to DATABASE_URL; stop the server first')
  .action(printing(operator.moveInstallation));

// The database holds password hashes, and DATA_DIR may be a folder that others can list.
process.umask(0o077);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
