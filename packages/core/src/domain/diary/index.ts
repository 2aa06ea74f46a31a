export * from './diaryEntry';
export * from './influence';
