import { getTimelineDurationS, type Measure, roundToMinutes } from '@leeward/core';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { IconBadge } from '../../../components/IconBadge';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { CONTENT_ICONS } from '../../../content/contentIcons';
import { useIsCompact } from '../../../hooks/useIsCompact';
import type { Tone } from '../../../theme';

export function MeasureHeader({ measure, tone }: { measure: Measure; tone: Tone }): ReactNode {
  const { t } = useTranslation(['measures', 'common']);
  const isCompact = useIsCompact();
  const minutes = roundToMinutes(getTimelineDurationS(measure.steps));

  return (
    <Card alignItems="center" gap="s" paddingVertical={isCompact ? 'l' : 'xl'} borderRadius="banner">
      <IconBadge icon={CONTENT_ICONS[measure.icon]} tone={tone} size={isCompact ? 56 : 76} />
      <Text role="heading" variant="title" textAlign="center">
        {measure.title}
      </Text>
      <Text color="textMuted" textAlign="center">
        {measure.summary}
      </Text>
      <Row flexWrap="wrap" justifyContent="center" gap="s" marginTop="xs">
        <Tag icon={Timer} tone={tone} label={t('common:minutes', { count: minutes })} />
        <Tag icon={ListOrdered} tone={tone} label={t('stepCount', { count: measure.steps.length })} />
      </Row>
    </Card>
  );
}
