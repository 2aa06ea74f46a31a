export * from './muteDuration';
export * from './postDraft';
export * from './posts';
export * from './profile';
export * from './roomHistory';
export * from './textRules';
