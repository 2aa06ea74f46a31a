import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { HealthChecklist } from '../components/HealthChecklist';

/** Asks the health questions again. The earlier result stands until a new one is saved. */
export function HealthChecklistScreen(): ReactNode {
  const navigation = useNavigation();
  return <HealthChecklist onSaved={() => navigation.goBack()} />;
}
