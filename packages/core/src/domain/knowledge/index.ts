export * from './chapterSearch';
export * from './reading';
