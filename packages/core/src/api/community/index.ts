export * from './communityApi';
export * from './roomChanges';
export type * from './types';
