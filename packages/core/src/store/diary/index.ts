export * from './diaryStore';
export * from './influencesStore';
