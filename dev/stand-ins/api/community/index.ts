import type { CommunityApi } from '@leeward/core';

import type { ApiConnection } from '../connection';

export type InMemoryCommunityApi = CommunityApi;

export function createInMemoryCommunityApi(connection: ApiConnection): InMemoryCommunityApi {
  return { getHealth: () => connection.sendRequest(() => ({ status: 'ok' })) };
}
