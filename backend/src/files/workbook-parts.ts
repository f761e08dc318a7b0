import { inflateRawSync } from 'node:zlib';
import { LIMITS, MEGABYTE } from '@agency/core/contract/limits';
import { FileRefusal } from '@agency/core/text/table';
import { Unzip, UnzipPassThrough, type UnzipFile } from 'fflate';
import { tooManyCells } from './table-limits';

const MOST_PARTS = 1000;
const DEFLATE = 8;

/** A workbook's XML files, by their names in the archive. */
export type Parts = Record<string, Buffer>;

/** Has fflate hand entries over still deflated: zlib is faster, and can stop at a limit. */
class LeftDeflated extends UnzipPassThrough {
  static override compression = DEFLATE;
}

function tooLargeUnpacked(): FileRefusal {
  const limit = LIMITS.unpackedBytes / MEGABYTE;
  return new FileRefusal('too_large', `The workbook unpacks to more than ${limit} MB.`, {
    what: 'unpacked',
    limit,
    megabytes: limit,
  });
}

function inflate(deflated: Buffer, maxOutputLength: number): Buffer {
  try {
    return inflateRawSync(deflated, { maxOutputLength, chunkSize: 256 * 1024 });
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code === 'ERR_BUFFER_TOO_LARGE' ? tooLargeUnpacked() : error;
  }
}

/** Bytes are counted as they come out, because declared sizes can be false. */
export function unpack(bytes: Uint8Array): Parts {
  const packed: { entry: UnzipFile; chunks: Uint8Array[] }[] = [];
  const archive = new Unzip((entry) => {
    if (!/\.(xml|rels)$/.test(entry.name)) return;
    if (packed.length === MOST_PARTS) throw tooManyCells();
    const chunks: Uint8Array[] = [];
    packed.push({ entry, chunks });
    entry.ondata = (_, chunk) => void chunks.push(chunk);
    entry.start();
  });
  archive.register(LeftDeflated);
  archive.push(bytes, true);

  let room = LIMITS.unpackedBytes;
  return Object.fromEntries(
    packed.map(({ entry, chunks }) => {
      if ((entry.originalSize ?? 0) > room || room <= 0) throw tooLargeUnpacked();
      const part =
        entry.compression === DEFLATE ? inflate(Buffer.concat(chunks), room) : Buffer.concat(chunks);
      room -= part.length;
      return [entry.name, part];
    }),
  );
}
