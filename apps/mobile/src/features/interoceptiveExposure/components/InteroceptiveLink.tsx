import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '../../../components/LinkCard';

export function InteroceptiveLink(): ReactNode {
  const { t } = useTranslation('interoceptiveExposure');
  const navigation = useNavigation();
  return (
    <LinkCard
      icon={HeartPulse}
      tone="favourite"
      title={t('title')}
      description={t('tagline')}
      onPress={() => navigation.navigate('InteroceptiveExposure')}
    />
  );
}
