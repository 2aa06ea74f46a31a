import type { ReactNode } from 'react';

import { HomeScreen } from '../../features/home/screens/HomeScreen';
import { DailyTaskCard } from '../../features/program/components/DailyTaskCard';

export function HomeTab(): ReactNode {
  return <HomeScreen dailyTask={<DailyTaskCard />} />;
}
