export * from './communityStores';
export { PROFILE_STORAGE_KEY } from './credentialStorage';
export { getDraftKey } from './draftsStore';
export type { MemberSession } from './memberSessionStore';
