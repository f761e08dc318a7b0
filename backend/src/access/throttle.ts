import { randomUUID } from 'node:crypto';
import { after, latestExpiry, MINUTE_MS } from '../clock';
import type { Db } from '../db/database';
import { fairQueue } from '../fair-queue';
import { Refusal, refuse } from '../refusal';
import type { Services } from './services';

const WINDOW_MINUTES = 15;
const WINDOW_MS = WINDOW_MINUTES * MINUTE_MS;
const GUESSES_AT_ONCE = 3;

/** A guess counts as wrong until it proves right, so a crowd of right ones must not be judged all at once. */
const fewAtOnce = fairQueue(Infinity, GUESSES_AT_ONCE);

/** At most `most` tries per subject in any 15 minutes. Kept in the database, so instances share it. */
interface Allowance {
  subject: string;
  most: number;
}

function tooManyTries(): never {
  refuse('too_many_attempts', `Too many tries. Wait ${WINDOW_MINUTES} minutes`, {
    minutes: WINDOW_MINUTES,
    count: WINDOW_MINUTES,
  });
}

/** Takes one try from each allowance or refuses with 429. Returns a function that gives the try back. */
export async function takeTry(
  services: Services,
  allowances: readonly Allowance[],
): Promise<() => Promise<void>> {
  const { database, secrets } = services;
  const id = randomUUID();
  const now = services.clock();
  const expiresAt = after(now, WINDOW_MS).toISOString();
  const limits = new Map(allowances.map(({ subject, most }) => [secrets.fingerprint(subject), most]));
  const subjects = [...limits.keys()];
  const giveBack = async (): Promise<void> => {
    await database.transact((db) =>
      db.deleteFrom('attempts').where('subject', 'in', subjects).where('id', '=', id).execute(),
    );
  };
  const usedUpByOthers = async (): Promise<boolean> => {
    const used = await database.reader
      .selectFrom('attempts')
      .select((query) => ['subject', query.fn.countAll<number>().as('tries')])
      .where('subject', 'in', subjects)
      .where('id', '!=', id)
      .where('expiresAt', '>', now.toISOString())
      .where('expiresAt', '<=', latestExpiry(now, WINDOW_MS))
      .groupBy('subject')
      .execute();
    return used.some(({ subject, tries }) => tries >= (limits.get(subject) ?? 0));
  };

  // The first look spares the database two writes for each try of a flood.
  if (await usedUpByOthers()) tooManyTries();
  await database.transact((db) =>
    db
      .insertInto('attempts')
      .values(subjects.map((subject) => ({ id, subject, expiresAt })))
      .execute(),
  );
  // The second lets simultaneous tries see each other.
  if (await usedUpByOthers()) {
    await giveBack();
    tooManyTries();
  }
  return giveBack;
}

export async function forgetTries({ secrets }: Services, db: Db, subject: string): Promise<void> {
  await db.deleteFrom('attempts').where('subject', '=', secrets.fingerprint(subject)).execute();
}

/** Runs `attempt`, and counts it against the allowances only when it is refused with the code `wrong`. */
export function limitGuesses<T>(
  services: Services,
  allowances: readonly Allowance[],
  wrong: Refusal['code'],
  attempt: () => Promise<T>,
): Promise<T> {
  const widest = allowances.reduce((a, b) => (b.most > a.most ? b : a));
  return fewAtOnce(widest.subject, async () => {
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
  });
}
