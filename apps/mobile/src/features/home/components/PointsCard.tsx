import { formatNumber } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PressableCard } from '../../../components/Card';
import { Statistic } from '../../../components/Statistic';
import { usePointSummary } from '../../../hooks/usePointSummary';
import { useLocale } from '../../../hooks/useSettings';

const UNKNOWN_VALUE = '–';

export function PointsCard(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const locale = useLocale();
  const summary = usePointSummary();

  function describeCount(
    key: 'points' | 'streak',
    count: number | undefined,
  ): { value: string; label: string } {
    return {
      value: count === undefined ? UNKNOWN_VALUE : formatNumber(count, locale),
      label: t(key, { count: count ?? 0 }),
    };
  }

  const points = describeCount('points', summary?.totalPoints);
  const streak = describeCount('streak', summary?.streakDays);

  return (
    <PressableCard
      aria-label={`${points.value} ${points.label}, ${streak.value} ${streak.label}`}
      onPress={() => navigation.navigate('Points')}
      flexDirection="row"
      flexWrap="wrap"
      gap="m"
      paddingVertical="s"
    >
      <Statistic icon={Sparkles} tone="primary" {...points} />
      <Statistic icon={Flame} tone="negative" {...streak} />
    </PressableCard>
  );
}
