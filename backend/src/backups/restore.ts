import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { readFile, rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { SetupError } from '../config/config';
import { checkIntegrity, checksumOf } from './snapshot';

/** Never replaces a database: restore into a new folder, and switch to it once it looks right. */
export async function restore(backup: string, databaseFile: string): Promise<void> {
  if (existsSync(databaseFile) || existsSync(`${databaseFile}-wal`)) {
    throw new SetupError(`${databaseFile} exists already. Set DATA_DIR to a new folder and restore there.`);
  }
  const missing = [backup, `${backup}.sha256`].find((file) => !existsSync(file));
  if (missing) throw new SetupError(`${missing} was not found. A backup needs its .sha256 file beside it.`);
  if (!(await readFile(`${backup}.sha256`, 'utf8')).startsWith(await checksumOf(backup))) {
    throw new SetupError(`${backup} does not match its checksum. It is damaged; try an earlier one.`);
  }
  const partial = `${databaseFile}.partial`;
  try {
    await pipeline(
      createReadStream(backup),
      createGunzip(),
      createWriteStream(partial, { mode: 0o600, flush: true }),
    );
    await checkIntegrity(partial);
    await rename(partial, databaseFile);
  } finally {
    await rm(partial, { force: true });
  }
}
