import { createInMemoryCommunityApi, type InMemoryCommunityApi } from './community';
import { createApiConnection, type ApiConnection } from './connection';
import { createInMemoryContentApi, type InMemoryContentApi } from './contentApi';

export interface InMemoryApis {
  apiConnection: ApiConnection;
  communityApi: InMemoryCommunityApi;
  contentApi: InMemoryContentApi;
}

export function createInMemoryApis(isOnline?: () => boolean): InMemoryApis {
  const apiConnection = createApiConnection(isOnline);

  return {
    apiConnection,
    communityApi: createInMemoryCommunityApi(apiConnection),
    contentApi: createInMemoryContentApi(apiConnection),
  };
}
