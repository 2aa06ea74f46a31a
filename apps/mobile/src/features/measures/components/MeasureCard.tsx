import { getTimelineDurationS, type Measure, roundToMinutes } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { PressableCard } from '../../../components/Card';
import { IconBadge } from '../../../components/IconBadge';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { CONTENT_ICONS } from '../../../content/contentIcons';
import type { Tone } from '../../../theme';

import { FavouriteButton } from './FavouriteButton';

export function MeasureCard({ measure, tone }: { measure: Measure; tone: Tone }): ReactNode {
  const { t } = useTranslation(['measures', 'common']);
  const navigation = useNavigation();
  const duration = t('common:minutes', { count: roundToMinutes(getTimelineDurationS(measure.steps)) });

  return (
    <Box>
      <PressableCard
        aria-label={`${measure.title}, ${duration}. ${measure.summary}`}
        gap="s"
        onPress={() => navigation.navigate('MeasureDetail', { measureId: measure.id })}
      >
        <Row marginRight="xxl">
          <IconBadge icon={CONTENT_ICONS[measure.icon]} tone={tone} />
          <Box flex={1}>
            <Text variant="cardTitle">{measure.title}</Text>
            <Text variant="caption">{`${duration} · ${t('stepCount', { count: measure.steps.length })}`}</Text>
          </Box>
        </Row>
        <Text color="textMuted">{measure.summary}</Text>
      </PressableCard>
      {/* A sibling of the card, because screen readers cannot reach a control inside another. */}
      <Box position="absolute" top={16} right={8}>
        <FavouriteButton measure={measure} />
      </Box>
    </Box>
  );
}
