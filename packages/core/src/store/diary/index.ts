export * from './diaryStore';
export * from './influenceActions';
export * from './influencesStore';
