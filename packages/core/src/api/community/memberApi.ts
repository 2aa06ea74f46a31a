import type { AxiosRequestConfig } from 'axios';

import { ApiError } from '../apiError';
import type { SendRequest } from '../httpClient';
import type { ApiSchemas } from '../schemas';

import { requireKey } from './replyChecks';
import type { MemberApi } from './types';

const POST_PATHS = { thread: '/threads', reply: '/replies', message: '/messages' };

export function addBearerToken(
  sendRequest: SendRequest,
  token: string,
  onTokenRejected?: () => void,
): SendRequest {
  return async <Reply>(config: AxiosRequestConfig) => {
    try {
      return await sendRequest<Reply>({ ...config, headers: { Authorization: `Bearer ${token}` } });
    } catch (error) {
      if (error instanceof ApiError && error.details.code === 'not_authenticated') onTokenRejected?.();
      throw error;
    }
  };
}

export function createMemberCalls(sendRequest: SendRequest): Omit<MemberApi, 'subscribeToRoom'> {
  const sendPost = <Reply>(url: string, data?: object): Promise<Reply> =>
    sendRequest({ method: 'POST', url, data });
  const checkProfile = requireKey<ApiSchemas['Profile']>('userId');
  const checkThread = requireKey<ApiSchemas['Thread']>('categoryId');

  return {
    getProfile: () => sendRequest({ url: '/me' }).then(checkProfile),
    updateProfile: (data) => sendRequest({ method: 'PUT', url: '/me', data }).then(checkProfile),
    setPassword: (data) => sendRequest({ method: 'PUT', url: '/me/password', data }),
    signOut: () => sendPost('/auth/sign-out'),
    deleteAccount: () => sendRequest({ method: 'DELETE', url: '/me' }),
    listBlockedUsers: () =>
      sendRequest({ url: '/blocks' }).then(requireKey<ApiSchemas['BlockedUser'][]>('length')),
    blockUser: (userId) => sendRequest({ method: 'PUT', url: `/blocks/${userId}` }),
    unblockUser: (userId) => sendRequest({ method: 'DELETE', url: `/blocks/${userId}` }),

    listThreads: (params) =>
      sendRequest({ url: '/threads', params }).then(requireKey<ApiSchemas['ThreadPage']>('items')),
    getThread: (threadId) => sendRequest({ url: `/threads/${threadId}` }).then(checkThread),
    createThread: (data) => sendPost('/threads', data).then(checkThread),
    listReplies: (threadId, params) =>
      sendRequest({ url: `/threads/${threadId}/replies`, params }).then(
        requireKey<ApiSchemas['ReplyPage']>('items'),
      ),
    createReply: (threadId, data) =>
      sendPost(`/threads/${threadId}/replies`, data).then(requireKey<ApiSchemas['Reply']>('threadId')),

    listMessages: (roomId, params) =>
      sendRequest({ url: `/rooms/${roomId}/messages`, params }).then(
        requireKey<ApiSchemas['MessagePage']>('items'),
      ),
    createMessage: (data) => sendPost('/messages', data).then(requireKey<ApiSchemas['Message']>('roomId')),

    deletePost: ({ targetType, targetId }) =>
      sendRequest({ method: 'DELETE', url: `${POST_PATHS[targetType]}/${targetId}` }),
    createReport: (data) => sendPost('/reports', data),
    listQueue: (params) =>
      sendRequest({ url: '/moderation/queue', params }).then(requireKey<ApiSchemas['QueuePage']>('items')),
    hidePost: (data) => sendPost('/moderation/hide', data),
    dismissReports: (data) => sendPost('/moderation/dismiss', data),
    muteAuthor: (data) => sendPost('/moderation/mute', data),
    pinThread: (data) => sendPost('/moderation/pin', data),
  };
}
