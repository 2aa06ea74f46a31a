import { deleteExposureAttempt, type ExposureAttempt, type ExposureStep } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { NavigationBar } from '../../../components/NavigationBar';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { StatusView } from '../../../components/StatusView';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useStores } from '../../../providers/contexts';

import { PredictionCard } from './PredictionCard';

interface ActiveAttemptProps {
  step: ExposureStep;
  attempt: ExposureAttempt;
  onFinish: () => void;
}

export function ActiveAttempt({ step, attempt, onFinish }: ActiveAttemptProps): ReactNode {
  const { t } = useTranslation('exposureHierarchy');
  const navigation = useNavigation();
  const stores = useStores();
  const [isConfirming, setIsConfirming] = useState(false);
  const [discardAttempt, isDiscarding] = useSaveAction(async () => {
    await deleteExposureAttempt(stores, attempt);
    navigation.goBack();
  });
  useAnnouncement(t('active.title'));

  return (
    <Screen>
      <NavigationBar title={step.situation} />
      <ScrollBody>
        <PredictionCard attempt={attempt}>
          {attempt.omittedSafetyHabit !== '' && (
            <Text variant="caption">{t('active.habitToOmit', { habit: attempt.omittedSafetyHabit })}</Text>
          )}
        </PredictionCard>
        <StatusView icon={Footprints} title={t('active.title')} message={t('active.body')}>
          <Button
            variant="text"
            size="small"
            label={t('active.discard')}
            onPress={() => setIsConfirming(true)}
          />
        </StatusView>
      </ScrollBody>
      <ActionBar>
        <Button label={t('active.finish')} onPress={onFinish} />
      </ActionBar>
      {isConfirming && (
        <ConfirmSheet
          title={t('active.discardTitle')}
          message={t('active.discardBody')}
          confirmLabel={t('active.discardConfirm')}
          isBusy={isDiscarding}
          onConfirm={discardAttempt}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
