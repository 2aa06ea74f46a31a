import { createHttpClient } from '../httpClient';
import type { ApiSchemas } from '../schemas';

export interface CommunityApi {
  getHealth: () => Promise<ApiSchemas['Health']>;
}

export function createCommunityApi(apiUrl: string): CommunityApi {
  const sendRequest = createHttpClient(apiUrl);
  return { getHealth: () => sendRequest({ url: '/health' }) };
}
