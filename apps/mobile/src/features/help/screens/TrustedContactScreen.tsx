import { isPhoneNumber, MAX_CONTACT_FIELD_LENGTH, normalizeLabel, type TrustedContact } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { NavigationBar } from '../../../components/NavigationBar';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useSettings } from '../../../hooks/useSettings';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useUpdateSettings } from '../../../hooks/useUpdateSettings';
import { useStores } from '../../../providers/contexts';
import { useShowToast } from '../../../providers/ToastProvider';

export function TrustedContactScreen(): ReactNode {
  const { t } = useTranslation(['emergency', 'common']);
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { settings } = useStores();
  const { trustedContact } = useSettings();
  const updateSettings = useUpdateSettings();
  const storedFields = trustedContact ?? { name: '', number: '' };
  const [name, setName] = useState(storedFields.name);
  const [number, setNumber] = useState(storedFields.number);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isNameValid = normalizeLabel(name) !== '';
  const isNumberValid = isPhoneNumber(number);
  const isEdited = name !== storedFields.name || number !== storedFields.number;
  const [discardSheet, allowLeaving] = useUnsavedChangesGuard(isEdited);

  const [storeContact, isSaving] = useSaveAction(async (contact: TrustedContact | null) => {
    await settings.update((current) => ({ ...current, trustedContact: contact }));
    allowLeaving();
    navigation.goBack();
    if (contact) return;
    const action = { label: t('common:undo'), onPress: () => updateSettings({ trustedContact }) };
    showToast({ kind: 'success', message: t('contact.removed'), action });
  });

  function submitForm(): void {
    setWasSubmitted(true);
    if (isNameValid && isNumberValid)
      storeContact({ name: normalizeLabel(name), number: normalizeLabel(number) });
  }

  return (
    <Screen>
      <NavigationBar title={t('contact.title')} />
      <ScrollBody>
        <Text color="textMuted">{t('contact.intro')}</Text>
        <TextField
          label={t('contact.name')}
          value={name}
          onChangeText={setName}
          autoCapitalize="words"
          maxLength={MAX_CONTACT_FIELD_LENGTH}
          error={wasSubmitted && !isNameValid ? t('contact.nameRequired') : undefined}
        />
        <TextField
          label={t('contact.number')}
          value={number}
          onChangeText={setNumber}
          inputMode="tel"
          maxLength={MAX_CONTACT_FIELD_LENGTH}
          error={wasSubmitted && !isNumberValid ? t('contact.numberInvalid') : undefined}
        />
        {trustedContact && (
          <Button variant="text" label={t('contact.remove')} onPress={() => storeContact(null)} />
        )}
      </ScrollBody>
      <ActionBar>
        <Button label={t('common:save')} isBusy={isSaving} onPress={submitForm} />
      </ActionBar>
      {discardSheet}
    </Screen>
  );
}
