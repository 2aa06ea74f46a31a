import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '../../../components/LinkCard';

export function SummaryLink(): ReactNode {
  const { t } = useTranslation('therapistSummary');
  const navigation = useNavigation();
  return (
    <LinkCard
      icon={FileText}
      tone="info"
      title={t('title')}
      description={t('tagline')}
      onPress={() => navigation.navigate('TherapistSummary')}
    />
  );
}
