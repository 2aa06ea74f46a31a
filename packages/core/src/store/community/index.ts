export * from './communityStores';
export { getDraftKey } from './draftsStore';
export { type MemberSession, PROFILE_STORAGE_KEY } from './memberSessionStore';
