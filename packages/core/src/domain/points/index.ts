export * from './pointEvent';
export * from './pointSummary';
