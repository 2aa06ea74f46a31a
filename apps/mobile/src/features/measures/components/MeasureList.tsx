import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { ScrollBody } from '../../../components/ScrollBody';
import { StatusView } from '../../../components/StatusView';
import { StorageNotice } from '../../../components/StorageNotice';
import { useContent } from '../../../content/useContent';
import { useStores } from '../../../providers/contexts';
import { getDecorativeTone, GRADIENTS } from '../../../theme';

import { MeasureCard } from './MeasureCard';

export function MeasureList(): ReactNode {
  const { t } = useTranslation('measures');
  const { progress } = useStores();
  const { measures } = useContent();

  return (
    <ScrollBody>
      <StorageNotice stores={[progress]} />
      {measures.length > 0 ? (
        <Banner
          title={t('bannerTitle')}
          titleVariant="heading"
          subtitle={t('bannerBody')}
          gradient={GRADIENTS.ocean}
          minHeight={140}
          paddingBottom="xxl"
        />
      ) : (
        <StatusView title={t('emptyTitle')} message={t('emptyBody')} />
      )}
      {measures.map((measure, index) => (
        <MeasureCard key={measure.id} measure={measure} tone={getDecorativeTone(index)} />
      ))}
    </ScrollBody>
  );
}
