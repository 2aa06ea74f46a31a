import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { NavigationBar } from '../../../components/NavigationBar';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { Skeleton } from '../../../components/Skeleton';
import { StatusView } from '../../../components/StatusView';
import { MemberProvider } from '../components/MemberProvider';

import { AccountSettings } from './AccountSettings';
import { PolicyLinks } from './PolicyLinks';
import { useOptionalSession } from './useOptionalSession';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { isLoaded, session } = useOptionalSession();

  return (
    <Screen>
      <NavigationBar title={t('title')} />
      <ScrollBody>
        {!isLoaded && <Skeleton />}
        {session && (
          <MemberProvider session={session}>
            <AccountSettings />
          </MemberProvider>
        )}
        {isLoaded && !session && (
          <>
            <StatusView icon={UserRound} title={t('signedOut.title')} message={t('signedOut.body')}>
              <Button label={t('signIn')} onPress={() => navigation.navigate('SignIn')} />
            </StatusView>
            <PolicyLinks />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
