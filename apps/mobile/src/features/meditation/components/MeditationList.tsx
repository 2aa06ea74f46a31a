import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { ScrollBody } from '../../../components/ScrollBody';
import { StatusView } from '../../../components/StatusView';
import { useContent } from '../../../content/useContent';
import { useIsOnline } from '../../../hooks/useIsOnline';

import { MeditationCard } from './MeditationCard';

export function MeditationList(): ReactNode {
  const { t } = useTranslation('meditation');
  const { meditations } = useContent();
  const isOnline = useIsOnline();

  return (
    <ScrollBody>
      {!isOnline && <Notice icon={WifiOff} title={t('offlineTitle')} message={t('offlineBody')} />}
      {meditations.length === 0 && <StatusView title={t('emptyTitle')} message={t('emptyBody')} />}
      {meditations.map((meditation) => (
        <MeditationCard key={meditation.id} meditation={meditation} />
      ))}
    </ScrollBody>
  );
}
