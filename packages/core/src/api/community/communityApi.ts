import { createHttpClient } from '../httpClient';
import type { ApiSchemas } from '../schemas';

import { addBearerToken, createMemberCalls } from './memberApi';
import { requireKey } from './replyChecks';
import { openRoomSocket } from './roomSocket';
import type { CommunityApi } from './types';

export function createCommunityApi(apiUrl: string): CommunityApi {
  const sendRequest = createHttpClient(apiUrl);
  const baseUrl = apiUrl.replace(/\/$/, '');
  const checkSession = requireKey<ApiSchemas['Session']>('profile');

  return {
    listCategories: (locale) =>
      sendRequest({ url: '/categories', params: { locale } }).then(
        requireKey<ApiSchemas['Category'][]>('length'),
      ),
    listRooms: (locale) =>
      sendRequest({ url: '/rooms', params: { locale } }).then(requireKey<ApiSchemas['Room'][]>('length')),
    sendCode: (data) => sendRequest({ method: 'POST', url: '/auth/code', data }),
    verifyCode: (data) => sendRequest({ method: 'POST', url: '/auth/verify', data }).then(checkSession),
    signInWithPassword: (data) =>
      sendRequest({ method: 'POST', url: '/auth/password', data }).then(checkSession),
    getPrivacyPolicyUrl: (locale) => `${baseUrl}/privacy?locale=${locale}`,
    createMemberApi: (token, onTokenRejected) => ({
      ...createMemberCalls(addBearerToken(sendRequest, token, onTokenRejected)),
      subscribeToRoom: (roomId, listener) =>
        openRoomSocket(`${baseUrl.replace(/^http/, 'ws')}/rooms/${roomId}/socket`, token, listener),
    }),
  };
}
