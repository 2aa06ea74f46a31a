import type { BundledContent, ContentBundle } from '@leeward/core';

import de from './generated/de.json';
import en from './generated/en.json';
import { BUNDLED_MEDIA } from './generated/media';

// JSON imports widen enum values to string. The generator and a test validate both files.
export const BUNDLED_CONTENT: BundledContent = {
  bundles: { en: en as ContentBundle, de: de as ContentBundle },
  mediaPaths: Object.keys(BUNDLED_MEDIA),
};
