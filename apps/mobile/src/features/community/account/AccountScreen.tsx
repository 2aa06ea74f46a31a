import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { NavigationBar } from '../../../components/NavigationBar';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { Skeleton } from '../../../components/Skeleton';
import { StatusView } from '../../../components/StatusView';
import { useStores } from '../../../providers/contexts';
import { MemberProvider } from '../components/MemberProvider';

import { AccountSettings } from './AccountSettings';
import { PolicyLinks } from './PolicyLinks';
import { useOptionalSession } from './useOptionalSession';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { isLoaded, session } = useOptionalSession();
  const { hasRevocationFailed } = useStore(useStores().community.session);

  return (
    <Screen>
      <NavigationBar title={t('title')} />
      {/* The key returns to the top after Sign out, which is at the end of the list. */}
      <ScrollBody key={session?.profile.userId}>
        {!isLoaded && <Skeleton />}
        {session && (
          <MemberProvider session={session}>
            <AccountSettings />
          </MemberProvider>
        )}
        {isLoaded && !session && (
          <>
            {hasRevocationFailed && (
              <Notice
                tone="negative"
                icon={WifiOff}
                title={t('signOut.unconfirmedTitle')}
                message={t('signOut.unconfirmedBody')}
              />
            )}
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
