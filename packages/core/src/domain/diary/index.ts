export * from './defaultInfluences';
export * from './diaryEntry';
export * from './diaryHistory';
export * from './entryDraft';
export * from './episodeReview';
export * from './influence';
