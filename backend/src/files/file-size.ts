import { unzipSync } from 'fflate';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
/** What a row of the portal's export takes, unpacked. */
const BYTES_PER_ROW = { workbook: 1_500, text: 200 };

export function isWorkbook(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.equals(bytes.subarray(0, ZIP_SIGNATURE.length));
}

/** The size that a workbook's directory declares for its parts. Nothing is unpacked. */
function unpackedBytes(workbook: Uint8Array): number {
  let total = 0;
  unzipSync(workbook, {
    filter: ({ originalSize }) => {
      total += originalSize;
      return false;
    },
  });
  return total;
}

/** How much work a file is, before it is read, for its place in the queue. */
export function likelyRows(bytes: Uint8Array): number {
  try {
    if (isWorkbook(bytes)) return unpackedBytes(bytes) / BYTES_PER_ROW.workbook;
  } catch {
    // The reader will say that it is damaged.
  }
  return bytes.length / BYTES_PER_ROW.text;
}
