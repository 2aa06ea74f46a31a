export * from './contentBundle';
export * from './measurePractice';
