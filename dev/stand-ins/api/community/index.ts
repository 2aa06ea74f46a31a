import type { ApiSchemas, CommunityApi, MemberApi } from '@leeward/core';

import type { ApiConnection } from '../connection';

import { createAccountApi } from './accountApi';
import catalog from './catalog.json';
import { createChatApi } from './chatApi';
import { createDatabase, type SendMemberRequest } from './database';
import { loadDemoData } from './demoData';
import { createForumApi } from './forumApi';
import { createModerationApi } from './moderationApi';
import { refuseRequest } from './requestRules';
import { issueSession, sendCode, signInWithPassword, verifyCode } from './signIn';

export { FIXED_SIGN_IN_CODE } from './signIn';

export interface InMemoryCommunityApi extends CommunityApi {
  /** Signs `email` in without a code, for arranging a test. */
  issueSession: (email: string) => ApiSchemas['Session'];
}

/**
 * Starts with the demo community. It follows the server's rules, except for the per-client, daily and
 * wrong-password limits and the list of common passwords.
 */
export function createInMemoryCommunityApi(connection: ApiConnection): InMemoryCommunityApi {
  const database = createDatabase();
  loadDemoData(database);

  function createMemberApi(token: string, onTokenRejected?: () => void): MemberApi {
    const sendRequest: SendMemberRequest = (handleRequest) =>
      connection.sendRequest(() => {
        const user = database.usersByToken.get(token);
        if (user) return handleRequest(user);
        // As with a real reply, the caller learns of the rejection only after its call has returned.
        void Promise.resolve().then(onTokenRejected);
        return refuseRequest('not_authenticated');
      });

    return {
      ...createAccountApi(database, sendRequest, token),
      ...createForumApi(database, sendRequest),
      ...createChatApi(database, sendRequest),
      ...createModerationApi(database, sendRequest),
    };
  }

  return {
    createMemberApi,
    issueSession: (email) => issueSession(database, email),
    listCategories: (locale) => connection.sendRequest(() => catalog.categories[locale]),
    listRooms: (locale) => connection.sendRequest(() => catalog.rooms[locale]),
    sendCode: (request) => connection.sendRequest(() => sendCode(database, request)),
    verifyCode: (request) => connection.sendRequest(() => verifyCode(database, request)),
    signInWithPassword: (request) => connection.sendRequest(() => signInWithPassword(database, request)),
    getPrivacyPolicyUrl: (locale) => `https://server.invalid/privacy?locale=${locale}`,
  };
}
