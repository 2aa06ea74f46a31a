export * from './downloadFiles';
export * from './listening';
