import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { deleteIfExists, EXPORT_DIRECTORY_NAME } from './fileCache';
import { localization } from './localization';
import { runBestEffort } from './runBestEffort';

// On Android, `shareAsync` can resolve before the receiving app has read the file.
export const ANDROID_DELETION_DELAY_MS = 2 * 60 * 1000;

const A4_SIZE = { width: 595, height: 842 };
const LETTER_SIZE = { width: 612, height: 792 };
const LETTER_REGION_CODES = ['US', 'CA', 'MX', 'CL', 'CO'];
// Only iOS uses these; Android takes the margins from the document's `@page` rule.
const IOS_MARGINS = { top: 48, right: 48, bottom: 48, left: 48 };

function sanitizeFileName(fileName) {
  return `${fileName.replace(/\.pdf$/i, '').replace(/[\\/:*?"<>|%#]/g, '-')}.pdf`;
}

async function printDocument({ html, fileName }, outputDirectory) {
  const pageSize = LETTER_REGION_CODES.includes(localization.getRegionCode()) ? LETTER_SIZE : A4_SIZE;
  const { uri } = await printToFileAsync({ html, ...pageSize, margins: IOS_MARGINS });
  const outputFile = new File(outputDirectory, sanitizeFileName(fileName));
  try {
    outputDirectory.create({ intermediates: true });
    await new File(uri).move(outputFile);
  } finally {
    deleteIfExists(new File(uri));
  }
  return outputFile;
}

async function sharePdf(document) {
  const outputDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, createUuid());
  const deleteOutput = () => runBestEffort('deletePdf', () => deleteIfExists(outputDirectory));

  try {
    const file = await printDocument(document, outputDirectory);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  } catch (error) {
    await deleteOutput();
    throw error;
  }

  if (Platform.OS === 'android') setTimeout(deleteOutput, ANDROID_DELETION_DELAY_MS);
  else await deleteOutput();
}

export const pdf = { sharePdf };
