import { findNextChapter } from '@leeward/core';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingContent } from '../../../components/MissingContent';
import { useContentSnapshot } from '../../../content/useContent';
import { ChapterReader } from '../components/ChapterReader';

type Props = StaticScreenProps<{ chapterId: string }>;

export function ChapterScreen({ route: { params } }: Props): ReactNode {
  const { t } = useTranslation('knowledge');
  const { chapters } = useContentSnapshot();
  const chapter = chapters.find(({ id }) => id === params.chapterId);
  if (!chapter) return <MissingContent title={t('missingTitle')} message={t('missingBody')} />;

  return (
    <ChapterReader key={chapter.id} chapter={chapter} nextChapter={findNextChapter(chapters, chapter.id)} />
  );
}
