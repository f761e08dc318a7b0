import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const SHEET_OPENS_MS = 1_000;

/** Hands the file to the share sheet, which also offers saving it. */
export async function saveFile(name: string, mimeType: string, bytes: ArrayBuffer): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  // iOS never answers when a chosen activity is cancelled, so only a failure to open the sheet is waited for.
  const opened = new Promise((resolve) => setTimeout(resolve, SHEET_OPENS_MS));
  await Promise.race([shareAsync(file.uri, { mimeType }), opened]);
}
