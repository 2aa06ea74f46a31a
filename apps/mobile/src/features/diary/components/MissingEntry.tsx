import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { NavigationBar } from '../../../components/NavigationBar';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { StatusView } from '../../../components/StatusView';

export function MissingEntry(): ReactNode {
  const { t } = useTranslation(['diary', 'common']);
  const navigation = useNavigation();
  return (
    <Screen>
      <NavigationBar />
      <ScrollBody>
        <StatusView title={t('missingEntryTitle')} message={t('missingEntryBody')}>
          <Button label={t('common:close')} onPress={() => navigation.goBack()} />
        </StatusView>
      </ScrollBody>
    </Screen>
  );
}
