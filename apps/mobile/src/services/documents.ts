import type { FileLocation } from '@leeward/core';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { createId } from './createId';
import { ensureDirectory, resolveFile } from './filePaths';
import type { DocumentService, PickedDocument } from './types';

const A4_SIZE_POINTS = { width: 595, height: 842 };
/** Read by iOS only. Android takes its margins from the document's `@page` rule. */
const PAGE_MARGINS_POINTS = { top: 40, right: 40, bottom: 40, left: 40 };

async function pickDocument(): Promise<PickedDocument | null> {
  // No type filter: mail and cloud apps often label a JSON file as application/octet-stream.
  const result = await getDocumentAsync({ copyToCacheDirectory: Platform.OS === 'android' });
  const asset = result.assets?.[0];
  if (asset === undefined) return null;

  const file = new File(asset.uri);
  if (Platform.OS === 'ios') {
    // iOS always returns its own copy in tmp/, which copyToCacheDirectory would duplicate and leave there.
    await file.move(new File(ensureDirectory('DocumentPicker'), createId()));
  }
  return { sizeBytes: file.size, readText: () => file.text() };
}

async function createPdf(html: string, location: FileLocation): Promise<void> {
  const destination = resolveFile(location);
  const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS, margins: PAGE_MARGINS_POINTS });
  ensureDirectory(location.directory);
  await new File(uri).move(destination, { overwrite: true });
}

export function createDocumentService(): DocumentService {
  return { pickDocument, createPdf };
}
