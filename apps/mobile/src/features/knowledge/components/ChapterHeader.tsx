import { type Chapter, estimateReadingMinutes } from '@leeward/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { Text } from '../../../components/Text';
import { MAX_FONT_SCALE } from '../../../theme';

export const ChapterHeader = memo(function ChapterHeader({ chapter }: { chapter: Chapter }): ReactNode {
  const { t } = useTranslation(['knowledge', 'common']);
  const duration = t('common:minutes', { count: estimateReadingMinutes(chapter) });
  return (
    <Box gap="s">
      <Text variant="overline">{`${t(`groups.${chapter.group}`)} · ${duration}`}</Text>
      <Text role="heading" maxFontSizeMultiplier={MAX_FONT_SCALE.heading} variant="title">
        {chapter.title}
      </Text>
      <Text variant="label" color="textMuted">
        {chapter.summary}
      </Text>
    </Box>
  );
});
