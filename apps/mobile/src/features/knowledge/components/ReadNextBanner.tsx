import { type Chapter, estimateReadingMinutes } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { PressableBox } from '../../../components/PressableBox';
import { GRADIENTS } from '../../../theme';

const BANNER_STYLE = {
  titleVariant: 'heading',
  gradient: GRADIENTS.ocean,
  minHeight: 140,
  paddingBottom: 'xxl',
} as const;

/** `chapter` is undefined once every chapter has been read. */
export function ReadNextBanner({ chapter }: { chapter: Chapter | undefined }): ReactNode {
  const { t } = useTranslation(['knowledge', 'common']);
  const navigation = useNavigation();
  if (!chapter) return <Banner {...BANNER_STYLE} title={t('allReadTitle')} subtitle={t('allReadBody')} />;

  const duration = t('common:minutes', { count: estimateReadingMinutes(chapter) });
  return (
    <PressableBox
      aria-label={`${t('readNext')}: ${chapter.title}, ${duration}`}
      onPress={() => navigation.navigate('Chapter', { chapterId: chapter.id })}
    >
      <Banner {...BANNER_STYLE} overline={`${t('readNext')} · ${duration}`} title={chapter.title} />
    </PressableBox>
  );
}
