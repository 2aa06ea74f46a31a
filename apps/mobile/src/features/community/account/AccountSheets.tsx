import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useStores } from '../../../providers/contexts';
import { ServerActionSheet } from '../components/ServerActionSheet';
import { useMember } from '../hooks/useMember';
import { useUpdateProfile } from '../queries/profile';

import { PasswordField } from './PasswordField';
import { useTextForm } from './useTextForm';

interface AccountSheetProps {
  onClose: () => void;
}

export function DisplayNameSheet({ onClose }: AccountSheetProps): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const session = useMember();
  const updateProfile = useUpdateProfile(session);
  const { fieldProps, submitForm, isSaving } = useTextForm({
    kind: 'displayName',
    initialText: session.profile.displayName,
    saveText: (displayName) => updateProfile({ displayName }),
    confirmation: t('profile.saved'),
    onSuccess: onClose,
  });

  return (
    <Sheet title={t('profile.change')} onClose={onClose}>
      <TextField
        {...fieldProps}
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        onSubmitEditing={submitForm}
        autoCorrect={false}
        autoFocus
      />
      <Button label={t('common:save')} isBusy={isSaving} onPress={submitForm} />
    </Sheet>
  );
}

export function PasswordSheet({ onClose }: AccountSheetProps): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { session } = useStores().community;
  const { api, profile } = useMember();
  const { fieldProps, submitForm, isSaving } = useTextForm({
    kind: 'password',
    saveText: async (password) => {
      await api.setPassword({ password });
      await session.saveProfile({ ...profile, hasPassword: true });
    },
    confirmation: t('password.saved'),
    onSuccess: onClose,
  });

  return (
    <Sheet title={t(profile.hasPassword ? 'password.change' : 'password.set')} onClose={onClose}>
      <PasswordField
        {...fieldProps}
        label={t('password.newLabel')}
        hint={t('password.hint')}
        onSubmitEditing={submitForm}
        autoComplete="new-password"
        autoFocus
      />
      <Button label={t('common:save')} isBusy={isSaving} onPress={submitForm} />
    </Sheet>
  );
}

export function SignOutSheet({ onClose }: AccountSheetProps): ReactNode {
  const { t } = useTranslation('account');
  const [signOut] = useSaveAction(useStores().community.signOut);
  return (
    <ConfirmSheet
      title={t('signOut.title')}
      message={t('signOut.body')}
      confirmLabel={t('signOut.action')}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}

export function DeleteAccountSheet({ onClose }: AccountSheetProps): ReactNode {
  const { t } = useTranslation('account');
  const { community } = useStores();
  const { api } = useMember();
  return (
    <ServerActionSheet
      title={t('deletion.title')}
      message={t('deletion.body')}
      confirmLabel={t('deletion.confirm')}
      confirmation={t('deletion.done')}
      action={() => api.deleteAccount().then(community.signOut)}
      onClose={onClose}
    />
  );
}
