import { getTimelineDurationS, type Measure, roundToMinutes } from '@leeward/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CONTENT_ICONS } from '../content/contentIcons';
import { useContent } from '../content/useContent';
import { getDecorativeTone } from '../theme';

import { IconBadge } from './IconBadge';
import { ListRow } from './ListRow';

export function MeasureRow({ measure, onPress }: { measure: Measure; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const tone = getDecorativeTone(useContent().measures.indexOf(measure));
  return (
    <ListRow
      title={measure.title}
      subtitle={t('minutes', { count: roundToMinutes(getTimelineDurationS(measure.steps)) })}
      leading={<IconBadge icon={CONTENT_ICONS[measure.icon]} tone={tone} />}
      onPress={onPress}
    />
  );
}
