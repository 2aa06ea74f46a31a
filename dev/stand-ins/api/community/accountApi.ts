import { type AccountApi, type ApiSchemas, isSameLabel, type Profile } from '@leeward/core';

import type { Database, SendMemberRequest, UserRecord } from './database';
import { removePost } from './posts';
import { consumeRateLimit, parseText, refuseField, refuseRequest } from './requestRules';
import { serializeProfile } from './signIn';

function getUser(database: Database, userId: string): UserRecord {
  return [...database.users].find((user) => user.userId === userId) ?? refuseRequest('not_found');
}

function revokeTokens(database: Database, user: UserRecord, keptToken?: string): void {
  for (const [token, owner] of database.usersByToken) {
    if (owner === user && token !== keptToken) database.usersByToken.delete(token);
  }
}

function updateProfile(
  database: Database,
  user: UserRecord,
  request: ApiSchemas['UpdateProfileRequest'],
): Profile {
  const displayName = parseText('displayName', 'displayName', request.displayName);
  if (!/[\p{L}\p{N}]/u.test(displayName)) refuseField('displayName', 'invalid');
  if (!user.profileComplete && !request.acceptGuidelines) refuseField('acceptGuidelines', 'required');
  if ([...database.users].some((other) => other !== user && isSameLabel(other.displayName, displayName))) {
    refuseRequest('display_name_taken');
  }
  user.displayName = displayName;
  user.profileComplete = true;
  return serializeProfile(user);
}

function deleteAccount(database: Database, user: UserRecord): void {
  revokeTokens(database, user);
  database.users.delete(user);
  database.users.forEach(({ blockedUsers }) => blockedUsers.delete(user));
  for (const post of database.posts) {
    if (post.author === user) removePost(database, post, 'deleted');
  }
}

export function createAccountApi(
  database: Database,
  sendRequest: SendMemberRequest,
  token: string,
): AccountApi {
  return {
    getProfile: () => sendRequest(serializeProfile),
    updateProfile: (request) => sendRequest((user) => updateProfile(database, user, request)),
    setPassword: (request) =>
      sendRequest((user) => {
        const password = parseText('password', 'password', request.password);
        consumeRateLimit(database, 'password', user.userId);
        user.password = password;
        revokeTokens(database, user, token);
      }),
    signOut: () => sendRequest(() => void database.usersByToken.delete(token)),
    deleteAccount: () => sendRequest((user) => deleteAccount(database, user)),
    listBlockedUsers: () =>
      sendRequest((user) =>
        [...user.blockedUsers].map(({ userId, displayName }) => ({ userId, displayName })),
      ),
    blockUser: (userId) =>
      sendRequest((user) => {
        const blockedUser = getUser(database, userId);
        if (blockedUser === user) refuseRequest('forbidden');
        consumeRateLimit(database, 'block', user.userId);
        user.blockedUsers.add(blockedUser);
      }),
    unblockUser: (userId) => sendRequest((user) => void user.blockedUsers.delete(getUser(database, userId))),
  };
}
