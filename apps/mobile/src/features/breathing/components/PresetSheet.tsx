import {
  type BreathingPreset,
  type BreathingSettings,
  isSameLabel,
  MAX_PRESET_NAME_LENGTH,
  normalizeLabel,
  removeRecord,
  upsertRecord,
} from '@leeward/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { useDescribePattern } from '../../../hooks/useDescribePattern';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useServices, useStores } from '../../../providers/contexts';
import { useShowToast } from '../../../providers/ToastProvider';
import { useNamedPatterns } from '../hooks/useNamedPatterns';

interface PresetSheetProps {
  settings: BreathingSettings;
  /** The preset to rename or delete. Without it, the sheet saves a new one. */
  preset?: BreathingPreset;
  onClose: () => void;
}

export function PresetSheet({ settings, preset, onClose }: PresetSheetProps): ReactNode {
  const { t } = useTranslation(['breathing', 'common']);
  const { createId } = useServices();
  const { breathing } = useStores();
  const showToast = useShowToast();
  const describePattern = useDescribePattern();
  const otherPatterns = useNamedPatterns().filter(({ id }) => id !== preset?.id);
  const [name, setName] = useState(preset?.name ?? '');
  const [error, setError] = useState<string>();

  function updatePresets(transform: (presets: BreathingPreset[]) => BreathingPreset[]): Promise<void> {
    return breathing.update((preferences) => ({ ...preferences, presets: transform(preferences.presets) }));
  }

  const [savePreset, isSaving] = useSaveAction(async () => {
    const savedPreset = {
      ...settings,
      id: preset?.id ?? createId(),
      name: normalizeLabel(name),
      updatedAt: Date.now(),
    };
    await updatePresets((presets) => upsertRecord(presets, savedPreset));
    onClose();
    showToast({ kind: 'success', message: t('presetSaved') });
  });

  const [restorePreset] = useSaveAction((deletedPreset: BreathingPreset) =>
    updatePresets((presets) => upsertRecord(presets, deletedPreset)),
  );

  const [deletePreset] = useSaveAction(async (deletedPreset: BreathingPreset) => {
    await updatePresets((presets) => removeRecord(presets, deletedPreset.id));
    onClose();
    const action = { label: t('common:undo'), onPress: () => restorePreset(deletedPreset) };
    showToast({ kind: 'success', message: t('presetDeleted'), action });
  });

  function changeName(text: string): void {
    setName(text);
    setError(undefined);
  }

  function submitForm(): void {
    if (normalizeLabel(name) === '') setError(t('presetNameRequired'));
    else if (otherPatterns.some((pattern) => isSameLabel(pattern.name, name))) setError(t('presetNameTaken'));
    else savePreset();
  }

  return (
    <Sheet title={t(preset ? 'editPresetTitle' : 'newPresetTitle')} onClose={onClose}>
      <TextField
        label={t('presetName')}
        value={name}
        onChangeText={changeName}
        onSubmitEditing={submitForm}
        maxLength={MAX_PRESET_NAME_LENGTH}
        autoFocus={!preset}
        hint={describePattern(settings)}
        error={error}
      />
      <Button label={t('common:save')} isBusy={isSaving} onPress={submitForm} />
      {preset && <Button variant="danger" label={t('deletePreset')} onPress={() => deletePreset(preset)} />}
    </Sheet>
  );
}
