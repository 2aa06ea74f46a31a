import type { Chapter } from '@leeward/core';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Box } from '../../../components/Box';
import { Icon } from '../../../components/Icon';
import { PressableBox } from '../../../components/PressableBox';
import { useOpenActivity } from '../../../hooks/useOpenActivity';

export function TryThisCard({ activity }: Pick<Chapter, 'activity'>): ReactNode {
  const { t } = useTranslation('knowledge');
  const openActivity = useOpenActivity();
  return (
    <PressableBox aria-label={`${t('tryThis')}: ${activity.title}`} onPress={() => openActivity(activity)}>
      <Banner overline={t('tryThis')} title={activity.title} titleVariant="heading">
        <Box alignSelf="flex-start" marginLeft="xs" padding="m" borderRadius="full" backgroundColor="inverse">
          <Icon icon={ArrowRight} color="onInverse" />
        </Box>
      </Banner>
    </PressableBox>
  );
}
