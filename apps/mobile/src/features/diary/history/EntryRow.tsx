import { type DiaryEntry, formatDate, toIsoDate } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { PressableBox } from '../../../components/PressableBox';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useInfluences } from '../../../hooks/useInfluences';
import { useLocale } from '../../../hooks/useSettings';
import { getLevelBand } from '../entry/levelBands';
import { POLARITY_ICONS } from '../influences/polarityIcons';

import { LevelRing } from './LevelRing';

export function EntryRow({ entry }: { entry: DiaryEntry }): ReactNode {
  const { t } = useTranslation('diary');
  const navigation = useNavigation();
  const locale = useLocale();
  const { id, date, anxietyLevel, note, episode, review } = entry;
  const influenceTags = useInfluences()
    .filter((influence) => entry.influenceIds.includes(influence.id))
    .map(({ label, polarity }) => ({ label, tone: polarity, icon: POLARITY_ICONS[polarity] }));
  const tags = episode
    ? [{ label: t('episode'), tone: 'info', icon: Activity } as const, ...influenceTags]
    : influenceTags;
  const createdAt = new Date(entry.createdAt);
  // The time of writing says nothing about a back-dated entry.
  const time = toIsoDate(createdAt) === date ? formatDate(createdAt, 'time', locale) : '';
  const labelParts = [
    t('levelSummary', { level: anxietyLevel }),
    time,
    ...tags.map(({ label }) => label),
    note,
  ];

  return (
    <Box gap="m" paddingVertical="m">
      <PressableBox
        aria-label={labelParts.filter(Boolean).join(', ')}
        accessibilityHint={t('editEntry')}
        onPress={() => navigation.navigate('EditEntry', { id, date })}
        gap="s"
      >
        <Row>
          <LevelRing level={anxietyLevel} />
          <Box flex={1}>
            <Text variant="label">{t(`levels.${getLevelBand(anxietyLevel)}`)}</Text>
            {time !== '' && <Text variant="caption">{time}</Text>}
          </Box>
          <Icon icon={ChevronRight} color="textMuted" size={20} />
        </Row>
        {note !== '' && <Text numberOfLines={4}>{note}</Text>}
        {tags.length > 0 && (
          <Row flexWrap="wrap" gap="xs">
            {tags.map((tag, index) => (
              <Tag key={index} {...tag} />
            ))}
          </Row>
        )}
      </PressableBox>
      {episode && (
        <Button
          variant={review ? 'text' : 'secondary'}
          size="small"
          icon={review ? Check : Lightbulb}
          label={t(review ? 'review.open' : 'review.start')}
          onPress={() => navigation.navigate('EpisodeReview', { id, date })}
        />
      )}
    </Box>
  );
}
