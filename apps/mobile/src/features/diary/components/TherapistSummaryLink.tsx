import { useNavigation } from '@react-navigation/native';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '../../../components/IconBadge';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';

export function TherapistSummaryLink(): ReactNode {
  const { t } = useTranslation(['diaryExport', 'therapistSummary']);
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        title={t('therapistSummary:title')}
        subtitle={t('therapistSummaryHint')}
        leading={<IconBadge icon={Stethoscope} tone="info" />}
        onPress={() => navigation.navigate('TherapistSummary')}
      />
    </ListCard>
  );
}
