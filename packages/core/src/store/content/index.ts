export * from './contentStore';
export * from './mediaFiles';
