import { randomBytes } from 'node:crypto';

import {
  type ApiSchemas,
  createCommunityApi,
  type MemberApi,
  PROFILE_STORAGE_KEY,
  serializeStoredValue,
} from '@leeward/core';
import type { APIRequestContext, Locator, Page } from '@playwright/test';

import logins from '../../dev/demo/logins.json';

import type { Device } from './device';
import { test as baseTest, expect } from './fixtures';
import type { Server } from './server';

type Member = ApiSchemas['Session'] & {
  /** Acts as this member without the app. */
  api: MemberApi;
};

interface CommunityFixtures {
  /** Creates an account with a unique address and display name. */
  createMember: () => Promise<Member>;
  /** Signs in a login of dev/demo/logins.json. All tests share it, so change nothing about it. */
  signInDemoMember: (key: string) => Promise<Member>;
  /** Launches the app, signed in as `member` if given, and opens the Community tab. */
  openCommunity: (member?: Member, device?: Device) => Promise<void>;
}

export function createUniqueText(prefix: string): string {
  return `${prefix}-${randomBytes(4).toString('hex')}`;
}

export async function readSignInCode(server: Server, email: string): Promise<string> {
  const code = /\b\d{6}\b/.exec((await server.getLastMail(email)).text)?.[0];
  if (!code) throw new Error(`The last mail to ${email} has no six-digit code.`);
  return code;
}

/** Matches the whole label, or its first comma-separated part, as on cards and rows. */
export function getButton(scope: Page | Locator, label: string): Locator {
  const pattern = label.replace(/[^\p{L}\p{N} ]/gu, '.');
  return scope.getByRole('button', { name: new RegExp(`^${pattern}(,|$)`) });
}

export function getInput(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** Scrolls the list in the middle of the screen, which renders only the items near its viewport. */
export async function scrollUntilVisible(page: Page, text: string, direction: 'up' | 'down'): Promise<void> {
  await page.locator('#root').hover();
  await expect(async () => {
    await page.mouse.wheel(0, direction === 'up' ? -2000 : 2000);
    await expect(page.getByText(text)).toBeInViewport({ timeout: 1000 });
  }).toPass({ timeout: 30_000 });
}

async function requestSession(
  api: APIRequestContext,
  server: Server,
  path: string,
  data: object,
): Promise<Member> {
  const reply = await api.post(path, { data, failOnStatusCode: true });
  const session = (await reply.json()) as ApiSchemas['Session'];
  return { ...session, api: createCommunityApi(server.getApiUrl()).createMemberApi(session.token) };
}

export const test = baseTest.extend<CommunityFixtures>({
  createMember: ({ api, server }, use) =>
    use(async () => {
      const displayName = createUniqueText('member');
      const email = `${displayName}@example.org`;
      await api.post('/auth/code', { data: { email }, failOnStatusCode: true });
      const code = await readSignInCode(server, email);
      const member = await requestSession(api, server, '/auth/verify', { email, code });
      return { ...member, profile: await member.api.updateProfile({ displayName, acceptGuidelines: true }) };
    }),
  signInDemoMember: ({ api, server }, use) =>
    use((key) => {
      const login = logins.find((candidate) => candidate.key === key);
      return requestSession(api, server, '/auth/password', {
        email: login?.email,
        password: login?.password,
      });
    }),
  openCommunity: ({ device: defaultDevice, t }, use) =>
    use(async (member, device = defaultDevice) => {
      await device.openApp(
        member && {
          token: member.token,
          storage: { [PROFILE_STORAGE_KEY]: serializeStoredValue(member.profile) },
        },
      );
      await device.page.getByRole('tab', { name: t('tabs.community') }).tap();
    }),
});
