import { chapterGroupValues } from '../../api/generated/schema';
import type { Chapter } from '../content';
import type { Progress } from '../progress';
import { countWords } from '../text';

import { listPlainTextLines } from './plainText';

/** The server's limit for `ChapterFeedbackRequest.comment`. */
export const MAX_FEEDBACK_LENGTH = 1000;

const WORDS_PER_MINUTE = 180;

export interface ChapterSection {
  group: Chapter['group'];
  chapters: Chapter[];
}

/** Groups `chapters` in reading order, and leaves out empty groups. */
export function groupChapters(chapters: readonly Chapter[]): ChapterSection[] {
  return chapterGroupValues
    .map((group) => ({
      group,
      chapters: chapters
        .filter((chapter) => chapter.group === group)
        .sort((first, second) => first.order - second.order),
    }))
    .filter((section) => section.chapters.length > 0);
}

function sortChapters(chapters: readonly Chapter[]): Chapter[] {
  return groupChapters(chapters).flatMap((section) => section.chapters);
}

export function isChapterRead({ readChapters }: Progress, chapterId: string): boolean {
  return readChapters.some((readChapter) => readChapter.chapterId === chapterId);
}

export function findFirstUnreadChapter(
  chapters: readonly Chapter[],
  progress: Progress,
): Chapter | undefined {
  return sortChapters(chapters).find(({ id }) => !isChapterRead(progress, id));
}

export function findNextChapter(chapters: readonly Chapter[], chapterId: string): Chapter | undefined {
  const sortedChapters = sortChapters(chapters);
  return sortedChapters[sortedChapters.findIndex(({ id }) => id === chapterId) + 1];
}

export function estimateReadingMinutes({ bodyMarkdown }: Chapter): number {
  const wordCount = countWords(listPlainTextLines(bodyMarkdown).join(' '));
  return Math.max(1, Math.round(wordCount / WORDS_PER_MINUTE));
}

/** Lengths in dp. `viewportHeight` and `articleBottom` are zero until they are measured. */
export interface ReaderMetrics {
  scrollOffset: number;
  viewportHeight: number;
  articleBottom: number;
}

/** Returns a value from 0 to 1, which is 1 once the last line of the article is visible. */
export function getReadingFraction({ scrollOffset, viewportHeight, articleBottom }: ReaderMetrics): number {
  if (viewportHeight === 0 || articleBottom === 0) return 0;
  const scrollDistance = articleBottom - viewportHeight;
  return scrollDistance <= 0 ? 1 : Math.min(1, Math.max(0, scrollOffset / scrollDistance));
}
