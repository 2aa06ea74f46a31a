export * from './contentBundle';
