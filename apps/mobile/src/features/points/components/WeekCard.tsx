import { formatDate } from '@leeward/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Box } from '../../../components/Box';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import { useLocale } from '../../../hooks/useSettings';
import { useToday } from '../../../hooks/useToday';
import { useStores } from '../../../providers/contexts';
import { MAX_FONT_SCALE } from '../../../theme';
import { listWeekDays, type WeekDay } from '../pointHistory';

function DayMarker({ date, isActive, isToday }: WeekDay & { isToday: boolean }): ReactNode {
  const { t } = useTranslation('points');
  const locale = useLocale();
  const dateLabel = formatDate(date, 'full', locale);

  return (
    <Box
      accessible
      role="img"
      aria-label={isActive ? t('activeDay', { date: dateLabel }) : dateLabel}
      flex={1}
      maxWidth={40}
      alignItems="center"
      gap="xs"
    >
      <Box
        width="100%"
        aspectRatio={1}
        alignItems="center"
        justifyContent="center"
        borderRadius="full"
        borderWidth={isToday && !isActive ? 2 : 0}
        borderColor="primaryText"
        backgroundColor={isActive ? 'primary' : 'primaryTint'}
      >
        {isActive && <Icon icon={Check} color="onPrimary" size={18} />}
      </Box>
      <Text
        variant="tab"
        color={isToday ? 'primaryText' : 'textMuted'}
        maxFontSizeMultiplier={MAX_FONT_SCALE.display}
      >
        {formatDate(date, 'weekday', locale)}
      </Text>
    </Box>
  );
}

export function WeekCard(): ReactNode {
  const { t } = useTranslation('points');
  const today = useToday();
  const days = listWeekDays(useStore(useStores().points).months, today);
  const activeDayCount = days.filter(({ isActive }) => isActive).length;

  return (
    <Card gap="m" paddingTop="s">
      <SectionHeading title={t('thisWeek')} detail={t('activeDays', { count: activeDayCount })} />
      <Row gap="xs" justifyContent="space-between">
        {days.map((day) => (
          <DayMarker key={day.date} {...day} isToday={day.date === today} />
        ))}
      </Row>
    </Card>
  );
}
