import type { ContentBundle } from '../../domain/content';

/** Keeps the extension, from which iOS takes the audio format. */
export function getMediaFileName(mediaPath: string): string {
  return mediaPath.replaceAll('/', '_');
}

/** Lists the media that must work offline. Meditation audio is downloaded only on request. */
export function listOfflineMediaPaths({ chapters, talkDownScripts }: ContentBundle): string[] {
  const recordingPaths = talkDownScripts.flatMap(({ steps }) =>
    steps.flatMap(({ audioUrl }) => audioUrl ?? []),
  );
  return [...recordingPaths, ...chapters.flatMap(({ imageUrls }) => imageUrls)];
}
