export * from './dailySummaries';
export * from './influenceAssociations';
export * from './insights';
export * from './reviewSummary';
export * from './weeklyEpisodes';
