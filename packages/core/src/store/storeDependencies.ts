import type { CommunityApi } from '../api/community';
import type { ContentApi } from '../api/contentApi';
import type { BundledContent } from '../domain/content';

import type { FileStorage } from './fileStorage';
import type { KeyValueStorage } from './keyValueStorage';
import type { TokenStorage } from './tokenStorage';

export interface StoreDependencies {
  storage: KeyValueStorage;
  files: FileStorage;
  tokenStorage: TokenStorage;
  contentApi: ContentApi;
  communityApi: CommunityApi;
  bundledContent: BundledContent;
  createId: () => string;
  getCurrentTime: () => Date;
}
