import type { Chapter } from '@leeward/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { PressableCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useOpenActivity } from '../../../hooks/useOpenActivity';
import { TONES } from '../../../theme';

const { foreground, tint } = TONES.info;

export function TryThisCard({ activity }: Pick<Chapter, 'activity'>): ReactNode {
  const { t } = useTranslation('knowledge');
  const openActivity = useOpenActivity();
  const hasLargeText = useHasLargeText();

  return (
    <PressableCard
      aria-label={`${t('tryThis')}: ${activity.title}`}
      backgroundColor={tint}
      borderColor={tint}
      onPress={() => openActivity(activity)}
    >
      <Row>
        {!hasLargeText && (
          <Box padding="m" borderRadius="full" backgroundColor={foreground}>
            <Icon icon={Sprout} color="surface" size={26} />
          </Box>
        )}
        <Box flex={1} gap="xxs">
          <Text variant="overline" color={foreground}>
            {t('tryThis')}
          </Text>
          <Text variant="cardTitle">{activity.title}</Text>
        </Box>
        <Icon icon={ChevronRight} color={foreground} size={20} />
      </Row>
    </PressableCard>
  );
}
