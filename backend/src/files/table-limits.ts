import { LIMITS, MEGABYTE } from '@agency/core/contract/limits';
import { FileRefusal } from '@agency/core/text/table';

/** As many rows as a spreadsheet has, and about five times the cells of the largest export. */
const MOST = { rows: 1_048_576, cells: 2_000_000 };

export function checkTableSize(what: keyof typeof MOST, count: number): void {
  const limit = MOST[what];
  if (count <= limit) return;
  throw new FileRefusal('too_large', `The file spans more than ${limit.toLocaleString('en')} ${what}.`, {
    what,
    limit,
  });
}

export function checkUnpackedSize(bytes: number): void {
  if (bytes <= LIMITS.unpackedBytes) return;
  const limit = LIMITS.unpackedBytes / MEGABYTE;
  const details = { what: 'unpacked', limit, megabytes: limit };
  throw new FileRefusal('too_large', `The workbook unpacks to more than ${limit} MB.`, details);
}

export function padded(): FileRefusal {
  const message = 'The workbook is padded with megabytes that hold no data. Save its table as "CSV UTF-8".';
  return new FileRefusal('too_large', message, { what: 'padding' });
}
