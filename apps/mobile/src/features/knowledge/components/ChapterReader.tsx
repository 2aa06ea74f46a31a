import { type Chapter, markChapterRead } from '@leeward/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { NavigationBar } from '../../../components/NavigationBar';
import { ProgressBar } from '../../../components/ProgressBar';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { useRecordActivity } from '../../../hooks/useRecordActivity';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useStores } from '../../../providers/contexts';
import { useReadingProgress } from '../hooks/useReadingProgress';

import { ChapterBody } from './ChapterBody';
import { ChapterFooter } from './ChapterFooter';
import { ChapterHeader } from './ChapterHeader';

interface ChapterReaderProps {
  chapter: Chapter;
  nextChapter: Chapter | undefined;
}

export function ChapterReader({ chapter, nextChapter }: ChapterReaderProps): ReactNode {
  const { t } = useTranslation('knowledge');
  const { progress } = useStores();
  const recordActivity = useRecordActivity();
  const [finishChapter] = useSaveAction(async () => {
    await progress.update((current) => markChapterRead(current, chapter.id, Date.now()));
    await recordActivity({ kind: 'read', refId: chapter.id }, { message: t('chapterRead') });
  });
  const { fraction, onScroll, onViewportLayout, onArticleLayout } = useReadingProgress(finishChapter);

  return (
    <Screen>
      <NavigationBar center={<ProgressBar label={t('readingProgress')} fraction={fraction} />} />
      <ScrollBody
        testID="reader-viewport"
        scrollEventThrottle={16}
        onScroll={onScroll}
        onLayout={onViewportLayout}
      >
        <Box
          testID="reader-article"
          gap="l"
          paddingTop="xs"
          paddingHorizontal="xs"
          onLayout={onArticleLayout}
        >
          <ChapterHeader chapter={chapter} />
          <ChapterBody markdown={chapter.bodyMarkdown} />
        </Box>
        <ChapterFooter chapter={chapter} nextChapter={nextChapter} />
      </ScrollBody>
    </Screen>
  );
}
