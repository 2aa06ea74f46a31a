export * from './lockStore';
