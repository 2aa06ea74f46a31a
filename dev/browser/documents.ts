import type { FileStorage } from '@leeward/core';
import type { DocumentService, PickedDocument } from '@leeward/mobile/src/services/types';

function pickDocument(): Promise<PickedDocument | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
    });
    input.click();
  });
}

/** A page cannot render a PDF without the print dialog, so `createPdf` stores the HTML. */
export function createBrowserDocuments(files: FileStorage): DocumentService {
  return { pickDocument, createPdf: (html, location) => files.writeText(location, html) };
}
