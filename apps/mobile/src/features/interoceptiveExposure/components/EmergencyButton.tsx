import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';

export function EmergencyButton(): ReactNode {
  const { t } = useTranslation('emergency');
  const navigation = useNavigation();
  return (
    <Button variant="text" size="small" label={t('title')} onPress={() => navigation.navigate('Emergency')} />
  );
}
