import { PROFILE_STORAGE_KEY } from '@leeward/core';
import { FIXED_SIGN_IN_CODE } from '@leeward/dev/stand-ins/api/community';
import { createInMemoryServices, type InMemoryServices } from '@leeward/dev/stand-ins/createInMemoryServices';

import { advanceTime, enterText, pressControl, renderApp } from '../../../testing/renderApp';

/** Covers the interval at which the query cache is written to its file. */
export const CACHE_WRITE_DELAY_MS = 2000;

export const NEW_THREAD = { categoryId: 'questions', title: 'A new question', body: 'Does it get easier?' };

/** Presses a control, then waits for the requests of whatever it opened. */
export async function pressAndLoad(name: string | RegExp, role?: string) {
  await pressControl(name, role);
  await advanceTime(50);
}

export function openCommunityTab() {
  return pressAndLoad('Community', 'tab');
}

/** Acts as a demo login on another phone. */
export function createOtherClient({ communityApi }: InMemoryServices, login: string) {
  return communityApi.createMemberApi(communityApi.issueSession(`${login}@example.org`).token);
}

/** Launches the app, signed in as the demo `login` if given, and opens the Community tab. */
export async function openCommunity(login?: string, services = createInMemoryServices()) {
  const session = login ? services.communityApi.issueSession(`${login}@example.org`) : null;
  services.tokenStorage.token = session?.token ?? null;
  await renderApp({ services, storedValues: session ? { [PROFILE_STORAGE_KEY]: session.profile } : {} });
  await openCommunityTab();
  return services;
}

export async function openLounge() {
  await pressAndLoad('Chat', 'tab');
  await pressAndLoad(/^Lounge/);
}

export async function requestCode(email: string) {
  await enterText('E-mail address', email);
  await pressAndLoad('Send me a code');
}

export async function signInByCode(email: string, code = FIXED_SIGN_IN_CODE) {
  await requestCode(email);
  await enterText('Six-digit code', code);
  await advanceTime(1000);
}

export function revokeToken({ communityApi, tokenStorage }: InMemoryServices) {
  return communityApi.createMemberApi(tokenStorage.token ?? '').signOut();
}

export function getCachedText({ files }: InMemoryServices) {
  return files.values.get('community/queries.json') ?? '';
}
