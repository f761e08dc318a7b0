import { WORKBOOK_TYPE } from '@agency/core/text/table';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Platform } from 'react-native';

export type PickedFile = DocumentPickerAsset;

/** Android's file providers disagree on what a CSV file is. */
const TYPES =
  Platform.OS === 'web'
    ? ['.xlsx', '.csv']
    : [WORKBOOK_TYPE, 'text/*', 'application/csv', 'application/vnd.ms-excel'];

export async function pickFiles({ multiple = false } = {}): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: TYPES, multiple, base64: false });
  return assets ?? [];
}

export function formOf(files: PickedFile[]): FormData {
  const form = new FormData();
  for (const { file, uri, name, mimeType = 'application/octet-stream' } of files) {
    // React Native's FormData takes a description of the file where a browser's takes the file.
    form.append('file', file ?? ({ uri, name, type: mimeType } as unknown as Blob));
  }
  return form;
}
