import { useNavigation } from '@react-navigation/native';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { NavigationBar } from '../../../components/NavigationBar';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { StatusView } from '../../../components/StatusView';
import { StoreGate } from '../../../components/StoreGate';
import { useStores } from '../../../providers/contexts';

import { EmergencyButton } from './EmergencyButton';
import { HealthChecklist } from './HealthChecklist';

function DoctorAdvice(): ReactNode {
  const { t } = useTranslation('interoceptiveExposure');
  const navigation = useNavigation();
  return (
    <Screen>
      <NavigationBar title={t('title')} />
      <ScrollBody>
        <StatusView icon={Stethoscope} title={t('askDoctor.title')} message={t('askDoctor.body')} />
        <Button
          variant="secondary"
          label={t('checklist.repeat')}
          onPress={() => navigation.navigate('HealthChecklist')}
        />
        <EmergencyButton />
      </ScrollBody>
    </Screen>
  );
}

/** Wraps every screen that shows an exercise, so that no link from a task or chapter bypasses the checklist. */
export function ScreeningGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation('interoceptiveExposure');
  const { healthScreening } = useStores();
  const result = useStore(healthScreening).value?.result;

  return (
    <StoreGate title={t('title')} stores={[healthScreening]}>
      {result === undefined && <HealthChecklist />}
      {result === 'askDoctor' && <DoctorAdvice />}
      {result === 'cleared' && children}
    </StoreGate>
  );
}
