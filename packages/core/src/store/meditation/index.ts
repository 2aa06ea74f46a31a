export * from './meditationDownloadsStore';
