import { expect, test } from 'vitest';

import { createApiConnection } from '../connection';

import { createInMemoryCommunityApi, FIXED_SIGN_IN_CODE } from '.';

const EMAIL = 'wren@example.org';
const NEW_THREAD = { categoryId: 'questions', title: 'A question', body: 'Does it get easier?' };

function createClients() {
  const api = createInMemoryCommunityApi(createApiConnection());
  const signIn = (login: string) => api.createMemberApi(api.issueSession(`${login}@example.org`).token);
  return { api, signIn };
}

test('the fixed code works once per request', async () => {
  const { api } = createClients();
  await api.sendCode({ email: EMAIL });
  await api.verifyCode({ email: EMAIL, code: FIXED_SIGN_IN_CODE });

  await expect(api.verifyCode({ email: EMAIL, code: FIXED_SIGN_IN_CODE })).rejects.toThrow('invalid_code');
});

test('a retry with the same idempotency key returns the first post', async () => {
  const author = createClients().signIn('robin');
  const request = { ...NEW_THREAD, idempotencyKey: 'key' };
  const firstThread = await author.createThread(request);

  expect(await author.createThread(request)).toEqual(firstThread);
});

test('Dismiss restores a thread that three reports hid', async () => {
  const { signIn } = createClients();
  const { id } = await signIn('robin').createThread(NEW_THREAD);
  const target = { targetType: 'thread', targetId: id } as const;
  for (const login of ['otter', 'fern', 'igel'])
    await signIn(login).createReport({ ...target, reason: 'spam' });
  expect(await signIn('pebble').getThread(id)).toMatchObject({ hidden: true, title: null, authorName: null });

  await signIn('moderator').dismissReports(target);

  expect(await signIn('pebble').getThread(id)).toMatchObject(NEW_THREAD);
});

test('a member cannot read the queue', async () => {
  await expect(createClients().signIn('robin').listQueue({})).rejects.toThrow('forbidden');
});

test('two pages of threads equal one page of twice the size', async () => {
  const reader = createClients().signIn('robin');
  const firstPage = await reader.listThreads({ limit: 3 });

  const secondPage = await reader.listThreads({ limit: 3, cursor: firstPage.nextCursor ?? undefined });

  expect([...firstPage.items, ...secondPage.items]).toEqual((await reader.listThreads({ limit: 6 })).items);
});
