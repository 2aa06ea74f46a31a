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

/**
 * `outdated` means that only an earlier recording is stored. It no longer matches the cues, so it is not
 * played. Its replacement can be 30 MB on a metered connection, so only the user starts that download.
 */
export type StoredDownloadStatus = 'none' | 'outdated' | 'finished';

export function getDownloadStatus(
  fileNames: readonly string[],
  meditation: MeditationAudio,
): StoredDownloadStatus {
  if (fileNames.includes(getDownloadFileName(meditation))) return 'finished';
  return listMeditationFileNames(fileNames, meditation.id).length > 0 ? 'outdated' : 'none';
}

/** An outdated file is not obsolete until it is replaced, because it is the only record of the download. */
export function listObsoleteFileNames(
  fileNames: readonly string[],
  meditations: readonly MeditationAudio[],
): string[] {
  const downloadedMeditationIds = meditations
    .filter((meditation) => getDownloadStatus(fileNames, meditation) === 'finished')
    .map(({ id }) => id);
  const usedNames = meditations.flatMap((meditation) =>
    downloadedMeditationIds.includes(meditation.id)
      ? getDownloadFileName(meditation)
      : listMeditationFileNames(fileNames, meditation.id),
  );
  return fileNames.filter((name) => !usedNames.includes(name));
}
