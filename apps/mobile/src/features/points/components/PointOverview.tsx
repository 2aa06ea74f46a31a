import { formatNumber, type PointSummary } from '@leeward/core';
import Flame from 'lucide-react-native/icons/flame';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Box } from '../../../components/Box';
import { Card } from '../../../components/Card';
import { Statistic } from '../../../components/Statistic';
import { StorageNotice } from '../../../components/StorageNotice';
import { useLocale } from '../../../hooks/useSettings';
import { useStores } from '../../../providers/contexts';

import { WeekCard } from './WeekCard';

export function PointOverview({ summary }: { summary: PointSummary }): ReactNode {
  const { t } = useTranslation(['points', 'home']);
  const { points } = useStores();
  const locale = useLocale();
  const { totalPoints, todayPoints, streakDays } = summary;

  return (
    <Box gap="m" paddingTop="xs">
      <StorageNotice stores={[points]} />
      <Banner
        overline={t('totalOverline')}
        title={t('total', { points: formatNumber(totalPoints, locale) })}
        minHeight={136}
      />
      <Card flexDirection="row" flexWrap="wrap" gap="m" paddingVertical="m">
        <Statistic
          icon={Sparkles}
          tone="primary"
          value={formatNumber(todayPoints, locale)}
          label={t('todayLabel')}
        />
        <Statistic
          icon={Flame}
          tone="negative"
          value={formatNumber(streakDays, locale)}
          label={t('home:streak', { count: streakDays })}
        />
      </Card>
      <WeekCard />
    </Box>
  );
}
