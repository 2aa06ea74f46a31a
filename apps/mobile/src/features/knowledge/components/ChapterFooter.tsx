import type { Chapter } from '@leeward/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';

import { ChapterThumbnail } from './artwork/ChapterThumbnail';
import { FeedbackCard } from './FeedbackCard';
import { TryThisCard } from './TryThisCard';

interface ChapterFooterProps {
  chapter: Chapter;
  nextChapter: Chapter | undefined;
}

export const ChapterFooter = memo(function ChapterFooter({
  chapter,
  nextChapter,
}: ChapterFooterProps): ReactNode {
  const { t } = useTranslation('knowledge');
  const navigation = useNavigation();

  return (
    <Box gap="m" marginTop="l">
      <TryThisCard activity={chapter.activity} />
      <FeedbackCard chapterId={chapter.id} />
      {nextChapter && (
        <ListCard>
          <ListRow
            title={t('nextChapter')}
            subtitle={nextChapter.title}
            leading={<ChapterThumbnail chapter={nextChapter} />}
            onPress={() =>
              navigation.dispatch(StackActions.replace('Chapter', { chapterId: nextChapter.id }))
            }
          />
        </ListCard>
      )}
      {chapter.sources.length > 0 && (
        <Box gap="s" marginTop="m" paddingHorizontal="xs">
          <Text role="heading" variant="overline" color="textMuted">
            {t('sources')}
          </Text>
          {chapter.sources.map((source) => (
            <Text key={source} variant="caption" selectable>
              {source}
            </Text>
          ))}
        </Box>
      )}
    </Box>
  );
});
