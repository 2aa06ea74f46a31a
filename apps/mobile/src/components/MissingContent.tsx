import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { NavigationBar } from './NavigationBar';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';
import { StatusView } from './StatusView';

/** The screen of a route whose content id was removed by an update. */
export function MissingContent({ title, message }: { title: string; message: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <NavigationBar />
      <ScrollBody>
        <StatusView icon={Compass} title={title} message={message}>
          <Button label={t('close')} onPress={() => navigation.goBack()} />
        </StatusView>
      </ScrollBody>
    </Screen>
  );
}
