export * from './therapistSummary';
