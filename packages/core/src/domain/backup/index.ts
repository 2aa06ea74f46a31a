export * from './backupFile';
export * from './mergeInfluences';
export * from './mergePointEvents';
export * from './mergePreferences';
export * from './mergeRecords';
export * from './parseBackup';
