import { createReadStream, createWriteStream } from 'node:fs';
import { mkdtemp, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { DAY_MS } from '@agency/core/calendar/dates';
import { after, HOUR_MS } from '../clock';
import { ensureWritable } from '../config/config';
import { checkIntegrity, checksumOf, snapshot } from './snapshot';

const KEPT_DAYS = 30;
/** Kept whatever their age, since a wrong clock makes them all look old. */
const ALWAYS_KEPT = 30;
const BACKUP_FILE = /^agency-(\d{8}T\d{9}Z)\.sqlite\.gz(\.sha256)?$/;
const SCRATCH_FOLDER = /^\.partial-(\d{8}T\d{9}Z)-/;
/** A scratch folder this old was left by a process that was killed. A newer one may be another's, at work. */
const ABANDONED_MS = 6 * HOUR_MS;

/** Stamps sort by age. */
function stampOf(instant: Date): string {
  return instant.toISOString().replace(/[-:.]/g, '');
}

/** `kind` matches the names to look at, and captures their stamp. */
async function dropOlder(folder: string, kind: RegExp, oldestKept: string): Promise<void> {
  const old = (await readdir(folder)).filter((name) => (kind.exec(name)?.[1] ?? oldestKept) < oldestKept);
  await Promise.all(old.map((name) => rm(path.join(folder, name), { recursive: true, force: true })));
}

async function dropOldBackups(folder: string, now: Date): Promise<void> {
  const stamps = (await readdir(folder))
    .filter((name) => name.endsWith('.gz'))
    .flatMap((name) => BACKUP_FILE.exec(name)?.[1] ?? []);
  const byCount = stamps.sort().at(-ALWAYS_KEPT);
  const byAge = stampOf(after(now, -KEPT_DAYS * DAY_MS));
  if (byCount) await dropOlder(folder, BACKUP_FILE, byCount < byAge ? byCount : byAge);
}

/** Returns the backup's path. It gets its name only once it is whole, and only then do old ones go. */
export async function backUp(databaseFile: string, folder: string, now: Date): Promise<string> {
  ensureWritable(folder, 'BACKUP_DIR');
  await dropOlder(folder, SCRATCH_FOLDER, stampOf(after(now, -ABANDONED_MS)));
  const name = `agency-${stampOf(now)}.sqlite.gz`;
  const backup = path.join(folder, name);
  const scratch = await mkdtemp(path.join(folder, `.partial-${stampOf(now)}-`));
  try {
    const copy = path.join(scratch, 'copy');
    const packed = path.join(scratch, 'packed');
    await snapshot(databaseFile, copy);
    await checkIntegrity(copy);
    await pipeline(
      createReadStream(copy),
      createGzip(),
      createWriteStream(packed, { mode: 0o600, flush: true }),
    );
    await writeFile(`${backup}.sha256`, `${await checksumOf(packed)}  ${name}\n`, { flush: true });
    await rename(packed, backup);
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
  await dropOldBackups(folder, now);
  return backup;
}
