import { createReadStream, createWriteStream } from 'node:fs';
import { mkdtemp, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { DAY_MS } from '@agency/core/calendar';
import { after } from '../clock';
import { ensureWritable } from '../config';
import { checkIntegrity, checksumOf, snapshot } from './snapshot';

const KEPT_DAYS = 30;
const BACKUP_FILE = /^agency-\d{8}T\d{9}Z\.sqlite\.gz(\.sha256)?$/;

/** Names sort by age. */
function nameAt(instant: Date): string {
  return `agency-${instant.toISOString().replace(/[-:.]/g, '')}.sqlite.gz`;
}

async function dropOldBackups(folder: string, now: Date): Promise<void> {
  const oldestKept = nameAt(after(now, -KEPT_DAYS * DAY_MS));
  const old = (await readdir(folder)).filter((name) => BACKUP_FILE.test(name) && name < oldestKept);
  await Promise.all(old.map((name) => rm(path.join(folder, name))));
}

/** Returns the backup's path. It gets its name only once it is whole, and only then do old ones go. */
export async function backUp(databaseFile: string, folder: string, now: Date): Promise<string> {
  ensureWritable(folder, 'BACKUP_DIR');
  const name = nameAt(now);
  const backup = path.join(folder, name);
  const scratch = await mkdtemp(path.join(folder, '.partial-'));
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
