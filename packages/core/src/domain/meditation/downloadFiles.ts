import type { Meditation } from '../content';

export type MeditationAudio = Pick<Meditation, 'id' | 'audioUrl'>;

/** Content ids never contain it. */
const ID_SEPARATOR = '_';

/**
 * The name holds the meditation's id and its audio path, so the files alone say what is downloaded and
 * whether it is the current recording. It keeps the extension, from which iOS takes the format.
 */
export function getDownloadFileName({ id, audioUrl }: MeditationAudio): string {
  return [id, ...audioUrl.split('/')].join(ID_SEPARATOR);
}

/** Lists the files of the current and of earlier recordings of one meditation. */
export function listMeditationFileNames(fileNames: readonly string[], meditationId: string): string[] {
  return fileNames.filter((name) => name.startsWith(meditationId + ID_SEPARATOR));
}

export function isMeditationDownloaded(fileNames: readonly string[], meditation: MeditationAudio): boolean {
  return fileNames.includes(getDownloadFileName(meditation));
}

/** True when only an earlier recording of `meditation` is downloaded. */
export function isDownloadOutdated(fileNames: readonly string[], meditation: MeditationAudio): boolean {
  const ownNames = listMeditationFileNames(fileNames, meditation.id);
  return ownNames.length > 0 && !isMeditationDownloaded(ownNames, meditation);
}

/** An outdated file is not obsolete until it is replaced, because it marks the meditation for a new download. */
export function listObsoleteFileNames(
  fileNames: readonly string[],
  meditations: readonly MeditationAudio[],
): string[] {
  const downloadedMeditationIds = meditations
    .filter((meditation) => isMeditationDownloaded(fileNames, meditation))
    .map(({ id }) => id);
  const usedNames = meditations.flatMap((meditation) =>
    downloadedMeditationIds.includes(meditation.id)
      ? getDownloadFileName(meditation)
      : listMeditationFileNames(fileNames, meditation.id),
  );
  return fileNames.filter((name) => !usedNames.includes(name));
}
