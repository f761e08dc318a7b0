import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Platform } from 'react-native';

export type PickedFile = DocumentPickerAsset;

const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
/** Android's file providers disagree on what a CSV file is. */
const TYPES =
  Platform.OS === 'web' ? ['.xlsx', '.csv'] : [XLSX, 'text/*', 'application/csv', 'application/vnd.ms-excel'];

export async function pickFiles({ multiple = false } = {}): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: TYPES, multiple, base64: false });
  return assets ?? [];
}

export function formOf(files: PickedFile[], fields: object = {}): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  for (const { file, uri, name, mimeType = 'application/octet-stream' } of files) {
    // React Native's FormData takes a description of the file where a browser's takes the file.
    form.append('file', file ?? ({ uri, name, type: mimeType } as unknown as Blob));
  }
  return form;
}
