import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { ScrollBody } from '../../../components/ScrollBody';
import { StatusView } from '../../../components/StatusView';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useSettings } from '../../../hooks/useSettings';

export function RestoreSuccess(): ReactNode {
  const { t } = useTranslation(['backup', 'common']);
  const navigation = useNavigation();
  const { appLock } = useSettings();
  useAnnouncement(t('restoredTitle'));

  return (
    <>
      <ScrollBody>
        <StatusView icon={Check} title={t('restoredTitle')} message={t('restoredBody')} />
        {!appLock && <Notice icon={Lock} message={t('lockNotRestored')} />}
      </ScrollBody>
      <ActionBar>
        <Button
          label={t('common:done')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
        />
      </ActionBar>
    </>
  );
}
