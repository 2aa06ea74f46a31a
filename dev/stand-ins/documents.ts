import type { FileStorage } from '@leeward/core';
import type { DocumentService, PickedDocument } from '@leeward/mobile/src/services/types';

export interface InMemoryDocuments extends DocumentService {
  /** Sets what the user picks next. Without it, the user cancels. `sizeBytes` defaults to the size of `text`. */
  setNextDocument: (text: string, sizeBytes?: number) => void;
}

/** `createPdf` stores the HTML itself in `files`, so that a test can read it. */
export function createInMemoryDocuments(files: FileStorage): InMemoryDocuments {
  let nextDocument: PickedDocument | null = null;

  return {
    setNextDocument: (text, sizeBytes = new TextEncoder().encode(text).length) => {
      nextDocument = { sizeBytes, readText: () => Promise.resolve(text) };
    },
    pickDocument: () => {
      const pickedDocument = nextDocument;
      nextDocument = null;
      return Promise.resolve(pickedDocument);
    },
    createPdf: (html, location) => files.writeText(location, html),
  };
}
