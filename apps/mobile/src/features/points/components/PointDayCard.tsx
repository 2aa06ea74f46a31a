import { formatDate, type PointEvent, type PointKind, sumPoints } from '@leeward/core';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Headphones from 'lucide-react-native/icons/headphones';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Users from 'lucide-react-native/icons/users';
import Waves from 'lucide-react-native/icons/waves';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { IconBadge } from '../../../components/IconBadge';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import { useContent } from '../../../content/useContent';
import { useFormatDay } from '../../../hooks/useFormatDay';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useLocale } from '../../../hooks/useSettings';
import type { Tone } from '../../../theme';
import { findContentTitle, findRecordKind, type PointDay } from '../pointHistory';

const BADGES: Record<PointKind, { icon: LucideIcon; tone: Tone }> = {
  read: { icon: BookOpen, tone: 'primary' },
  practise: { icon: HandHeart, tone: 'favourite' },
  breathe: { icon: Wind, tone: 'info' },
  meditate: { icon: Headphones, tone: 'primary' },
  diary: { icon: NotebookPen, tone: 'positive' },
  talkdown: { icon: Waves, tone: 'info' },
  post: { icon: Users, tone: 'negative' },
  task: { icon: CalendarCheck, tone: 'negative' },
};

function AwardRow({ event }: { event: PointEvent }): ReactNode {
  const { t } = useTranslation('points');
  const hasLargeText = useHasLargeText();
  const time = formatDate(new Date(event.at), 'time', useLocale());
  const kindLabel = t(`kinds.${event.kind}`);
  const recordKind = findRecordKind(event);
  const title =
    findContentTitle(useContent(), event) ?? (recordKind ? t(`records.${recordKind}`) : kindLabel);

  return (
    <Box accessible>
      <ListRow
        title={title}
        subtitle={recordKind || title === kindLabel ? time : `${time} · ${kindLabel}`}
        leading={!hasLargeText && <IconBadge size={40} {...BADGES[event.kind]} />}
        trailing={
          <Text variant="cardTitle" color="primaryText">
            +{event.points}
          </Text>
        }
      />
    </Box>
  );
}

export function PointDayCard({ day }: { day: PointDay }): ReactNode {
  const { t } = useTranslation();
  const formatDay = useFormatDay();

  return (
    <Box gap="s" paddingTop="m">
      <SectionHeading
        title={formatDay(day.date, 'medium')}
        detail={t('pointsEarned', { count: sumPoints(day.events) })}
      />
      <ListCard>
        {day.events.map((event, index) => (
          // An index key lets FlashList recycle the rows along with the card.
          <AwardRow key={index} event={event} />
        ))}
      </ListCard>
    </Box>
  );
}
