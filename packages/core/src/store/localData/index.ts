export * from './createBackup';
export * from './deleteLocalData';
export { IncompleteDataError } from './loadUserData';
export * from './restoreBackup';
