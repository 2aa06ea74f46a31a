import type { Profile } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { Card } from '../../../components/Card';
import { ListCard } from '../../../components/ListCard';
import { Text } from '../../../components/Text';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { ActionRow } from '../components/ActionRow';
import { Avatar } from '../components/Avatar';
import { ModeratorMark } from '../components/ModeratorMark';
import { useMember } from '../hooks/useMember';

import { DeleteAccountSheet, DisplayNameSheet, PasswordSheet, SignOutSheet } from './AccountSheets';
import { PolicyLinks } from './PolicyLinks';

const SHEETS = {
  name: DisplayNameSheet,
  password: PasswordSheet,
  signOut: SignOutSheet,
  deletion: DeleteAccountSheet,
};

function ProfileCard({ profile: { displayName, email, role } }: { profile: Profile }): ReactNode {
  const isCompact = useIsCompact();
  return (
    <Card flexDirection="row" alignItems="center" gap="m">
      {!isCompact && <Avatar name={displayName || email} size="large" />}
      <Box flex={1}>
        {displayName !== '' && <Text variant="heading">{displayName}</Text>}
        <Text variant="caption">{email}</Text>
        {role === 'moderator' && <ModeratorMark />}
      </Box>
    </Card>
  );
}

export function AccountSettings(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { profile } = useMember();
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS | null>(null);
  const OpenSheet = sheetName && SHEETS[sheetName];

  return (
    <>
      <ProfileCard profile={profile} />
      <ListCard>
        {profile.profileComplete ? (
          <ActionRow icon={UserRound} title={t('profile.change')} onPress={() => setSheetName('name')} />
        ) : (
          <ActionRow
            icon={UserRound}
            title={t('profile.finish')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        <ActionRow
          icon={KeyRound}
          tone="positive"
          title={t(profile.hasPassword ? 'password.change' : 'password.set')}
          onPress={() => setSheetName('password')}
        />
        <ActionRow
          icon={Ban}
          tone="negative"
          title={t('blocked.title')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      </ListCard>
      <PolicyLinks />
      <ListCard>
        <ActionRow icon={LogOut} title={t('signOut.action')} onPress={() => setSheetName('signOut')} />
        <ActionRow
          icon={Trash2}
          tone="danger"
          title={t('deletion.action')}
          onPress={() => setSheetName('deletion')}
        />
      </ListCard>
      {OpenSheet && <OpenSheet onClose={() => setSheetName(null)} />}
    </>
  );
}
