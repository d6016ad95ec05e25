import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { DocumentAdapter, PickedFile } from '../documents';
import { expoFileStore } from './expoFileStore';
import { saveFileToDirectory } from './saveFileToDirectory';

const A4_POINTS = { width: 595, height: 842 };

/** 16, 15, 18 and 15 mm, for iOS. Android applies the report's `@page` margins, which are equal. */
const MARGIN_POINTS = { top: 45.4, right: 42.5, bottom: 51, left: 42.5 };

async function pickFile(mimeType: string): Promise<PickedFile | null> {
  const isAndroid = Platform.OS === 'android';
  const result = await getDocumentAsync({
    // Android providers label CSV files inconsistently.
    type: [mimeType, '*/*'],
    // iOS has already copied the file, to a temporary directory that erasing does not clear.
    copyToCacheDirectory: isAndroid,
  });
  const asset = result.assets?.[0];
  if (asset === undefined) {
    return null;
  }
  if (isAndroid) {
    return { name: asset.name, uri: asset.uri };
  }
  const uri = expoFileStore.getCacheUri(`DocumentPicker/${randomUUID()}`);
  await expoFileStore.moveFile(asset.uri, uri);
  return { name: asset.name, uri };
}

async function printToPdf(html: string): Promise<string> {
  const { uri } = await printToFileAsync({
    html,
    ...A4_POINTS,
    margins: MARGIN_POINTS,
    // Otherwise Android scales the document's text with the phone's font size setting.
    textZoom: 100,
  });
  if (!uri) {
    throw new Error('printToFileAsync resolved without a uri');
  }
  return uri;
}

export const expoDocuments: DocumentAdapter = {
  pickFile,
  shareFile: ({ name, uri, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
  saveFileToDirectory,
  printToPdf,
};
