import type { ApiSchemas } from '../schemas';

import type { ChatApi } from './types';

export const MAX_PAGE_SIZE = 100;

/** Resolves with every page of changes whose sequence exceeds `after`. */
export async function fetchRoomChanges(
  api: Pick<ChatApi, 'listMessages'>,
  roomId: string,
  after: number,
): Promise<ApiSchemas['MessagePage'][]> {
  const page = await api.listMessages(roomId, { after, limit: MAX_PAGE_SIZE });
  return page.hasMoreChanges ? [page, ...(await fetchRoomChanges(api, roomId, page.sequence))] : [page];
}
