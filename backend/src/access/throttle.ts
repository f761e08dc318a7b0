import { randomUUID } from 'node:crypto';
import { after, MINUTE_MS } from '../clock';
import { Refusal, refuse } from '../refusal';
import type { Services } from './services';

const WINDOW_MINUTES = 15;

/** At most `most` tries per subject in any 15 minutes. Kept in the database, so instances share it. */
interface Allowance {
  subject: string;
  most: number;
}

/** Takes one try from each allowance or refuses with 429. Returns a function that gives the try back. */
export async function takeTry(
  services: Services,
  allowances: readonly Allowance[],
): Promise<() => Promise<void>> {
  const { database, secrets } = services;
  const id = randomUUID();
  const now = services.clock();
  const expiresAt = after(now, WINDOW_MINUTES * MINUTE_MS).toISOString();
  const limits = new Map(allowances.map(({ subject, most }) => [secrets.fingerprint(subject), most]));
  const subjects = [...limits.keys()];
  const giveBack = async (): Promise<void> => {
    await database.transact((db) =>
      db.deleteFrom('attempts').where('subject', 'in', subjects).where('id', '=', id).execute(),
    );
  };

  // Recorded before it is counted, so that simultaneous guesses see each other.
  await database.transact((db) =>
    db
      .insertInto('attempts')
      .values(subjects.map((subject) => ({ id, subject, expiresAt })))
      .execute(),
  );
  const used = await database.reader
    .selectFrom('attempts')
    .select((query) => ['subject', query.fn.countAll<number>().as('tries')])
    .where('subject', 'in', subjects)
    .where('expiresAt', '>', now.toISOString())
    .groupBy('subject')
    .execute();
  if (used.some(({ subject, tries }) => tries > (limits.get(subject) ?? 0))) {
    await giveBack();
    refuse('too_many_attempts', `Too many tries. Wait ${WINDOW_MINUTES} minutes`, {
      minutes: WINDOW_MINUTES,
    });
  }
  return giveBack;
}

/** Runs `attempt`, and counts it against the allowances only when it is refused with the code `wrong`. */
export async function limitGuesses<T>(
  services: Services,
  allowances: readonly Allowance[],
  wrong: Refusal['code'],
  attempt: () => Promise<T>,
): Promise<T> {
  const giveBack = await takeTry(services, allowances);
  let guessedWrong = false;
  try {
    return await attempt();
  } catch (error) {
    guessedWrong = error instanceof Refusal && error.code === wrong;
    throw error;
  } finally {
    if (!guessedWrong) await giveBack();
  }
}
