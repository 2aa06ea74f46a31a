export * from './diaryCsv';
