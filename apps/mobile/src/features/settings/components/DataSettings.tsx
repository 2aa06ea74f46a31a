import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';

import { AppLockRow } from './AppLockRow';
import { DeleteDataSheet } from './DeleteDataSheet';
import { SettingsBadge } from './SettingsBadge';
import { SettingsGroup } from './SettingsGroup';

export function DataSettings(): ReactNode {
  const { t } = useTranslation(['settings', 'backup']);
  const navigation = useNavigation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  return (
    <SettingsGroup title={t('groups.data')}>
      <ListCard>
        <AppLockRow />
        <ListRow
          title={t('backup:title')}
          subtitle={t('backupHint')}
          leading={<SettingsBadge icon={ArchiveRestore} tone="positive" />}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          title={t('account')}
          subtitle={t('accountHint')}
          leading={<SettingsBadge icon={UserRound} tone="positive" />}
          onPress={() => navigation.navigate('Account')}
        />
        <ListRow
          title={t('privacy.title')}
          subtitle={t('privacy.hint')}
          leading={<SettingsBadge icon={ShieldCheck} tone="positive" />}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          title={t('deleteData.title')}
          subtitle={t('deleteData.hint')}
          leading={<SettingsBadge icon={Trash} tone="danger" />}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </ListCard>
      {isConfirmingDeletion && <DeleteDataSheet onClose={() => setIsConfirmingDeletion(false)} />}
    </SettingsGroup>
  );
}
