import type { ChapterSearchResult } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Box } from '../../../components/Box';
import { PressableCard } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { FONTS } from '../../../theme';

import { ChapterThumbnail } from './artwork/ChapterThumbnail';

export function SearchResultCard({
  chapter,
  excerpt: { before, match, after },
}: ChapterSearchResult): ReactNode {
  const { t } = useTranslation('knowledge');
  const navigation = useNavigation();

  function openChapter(): void {
    Keyboard.dismiss();
    navigation.navigate('Chapter', { chapterId: chapter.id });
  }

  return (
    <PressableCard aria-label={`${chapter.title}: ${before}${match}${after}`} gap="m" onPress={openChapter}>
      <Row>
        <ChapterThumbnail chapter={chapter} />
        <Box flex={1}>
          <Text variant="cardTitle">{chapter.title}</Text>
          <Text variant="caption">{t(`groups.${chapter.group}`)}</Text>
        </Box>
      </Row>
      <Text color="textMuted">
        {before}
        <Text color="primaryText" fontFamily={FONTS.bold}>
          {match}
        </Text>
        {after}
      </Text>
    </PressableCard>
  );
}
