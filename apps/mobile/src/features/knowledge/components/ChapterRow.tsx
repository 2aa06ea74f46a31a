import { type Chapter, estimateReadingMinutes } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';

import { ChapterThumbnail } from './artwork/ChapterThumbnail';

interface ChapterRowProps {
  chapter: Chapter;
  isRead: boolean;
}

export const ChapterRow = memo(function ChapterRow({ chapter, isRead }: ChapterRowProps): ReactNode {
  const { t } = useTranslation(['knowledge', 'common']);
  const navigation = useNavigation();
  const duration = t('common:minutes', { count: estimateReadingMinutes(chapter) });

  return (
    <ListRow
      title={chapter.title}
      subtitle={isRead ? `${duration} · ${t('read')}` : duration}
      leading={<ChapterThumbnail chapter={chapter} />}
      trailing={isRead ? <Icon icon={CircleCheck} color="positive" /> : undefined}
      onPress={() => navigation.navigate('Chapter', { chapterId: chapter.id })}
    />
  );
});
