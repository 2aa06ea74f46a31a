export * from './healthScreening';
export * from './interoceptiveTrial';
