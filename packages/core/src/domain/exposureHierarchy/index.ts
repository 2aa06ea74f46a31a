export * from './exposureAttempt';
export * from './exposureStep';
export * from './stepProgress';
