import type { DiaryEntryKey } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FadeIn } from '../../../components/FadeIn';
import { Row } from '../../../components/Row';
import { GRADIENTS } from '../../../theme';

export function ReviewOffer({
  entryKey,
  onClose,
}: {
  entryKey: DiaryEntryKey;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('diary', { keyPrefix: 'review' });
  const navigation = useNavigation();

  function openReview(): void {
    navigation.navigate('EpisodeReview', entryKey);
    onClose();
  }

  return (
    <FadeIn>
      <Banner
        gradient={GRADIENTS.ocean}
        title={t('offerTitle')}
        titleVariant="heading"
        subtitle={t('offerBody')}
      >
        <Row flexWrap="wrap" gap="s">
          <Button variant="inverse" size="small" flexGrow={2} label={t('start')} onPress={openReview} />
          <Button variant="shaded" size="small" flexGrow={1} label={t('notNow')} onPress={onClose} />
        </Row>
      </Banner>
    </FadeIn>
  );
}
