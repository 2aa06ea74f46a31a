import { type IsoDate, shouldSuggestProfessionalHelp } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useToday } from '../../../hooks/useToday';
import { useStores } from '../../../providers/contexts';

export function ProfessionalHelpNotice({ startDate }: { startDate: IsoDate }): ReactNode {
  const { t } = useTranslation('program', { keyPrefix: 'professionalHelp' });
  const navigation = useNavigation();
  const { status, months } = useStore(useStores().diary);
  const today = useToday();

  if (status !== 'ready' || !shouldSuggestProfessionalHelp(months, startDate, today)) return null;
  return (
    <Notice icon={Stethoscope} title={t('title')} message={t('body')}>
      <Button
        variant="outline"
        size="small"
        label={t('action')}
        onPress={() => navigation.navigate('TherapistSummary')}
      />
    </Notice>
  );
}
