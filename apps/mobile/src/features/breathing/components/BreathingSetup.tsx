import {
  BREATHING_FIELDS,
  type BreathingForm,
  hasSameTiming,
  isGentlePattern,
  parseBreathingForm,
  toBreathingForm,
} from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { ListCard } from '../../../components/ListCard';
import { Notice } from '../../../components/Notice';
import { ScrollBody } from '../../../components/ScrollBody';
import { SwitchRow } from '../../../components/SwitchRow';
import { useSaveChange } from '../../../hooks/useSaveChange';
import { useSettings } from '../../../hooks/useSettings';
import { useStores } from '../../../providers/contexts';
import { useNamedPatterns } from '../hooks/useNamedPatterns';

import { BreathCurve } from './BreathCurve';
import { BreathingFieldRow } from './BreathingFieldRow';
import { PresetSheet } from './PresetSheet';

export function BreathingSetup(): ReactNode {
  const { t } = useTranslation(['breathing', 'common']);
  const navigation = useNavigation();
  const { breathing } = useStores();
  const { lastUsed } = useStore(breathing).value;
  const isVoiceAllowed = useSettings().voice;
  const patterns = useNamedPatterns();
  const [editedForm, setEditedForm] = useState<BreathingForm>();
  const [isPresetSheetOpen, setIsPresetSheetOpen] = useState(false);
  const form = editedForm ?? toBreathingForm(lastUsed);
  const settings = parseBreathingForm(form);
  const selectedPattern = patterns.find((pattern) => settings && hasSameTiming(pattern.settings, settings));

  const startSession = useSaveChange(async () => {
    if (!settings) return;
    navigation.navigate('BreathingSession', { settings });
    await breathing.update((preferences) => ({ ...preferences, lastUsed: settings }));
  });

  return (
    <>
      <ScrollBody>
        <ChipGroup isScrollable>
          {patterns.map((pattern) => (
            <Chip
              key={pattern.id}
              role="radio"
              label={pattern.name}
              isSelected={pattern === selectedPattern}
              onPress={() =>
                setEditedForm({
                  ...toBreathingForm(pattern.settings),
                  voice: pattern.preset?.voice ?? form.voice,
                })
              }
            />
          ))}
        </ChipGroup>
        <BreathCurve settings={settings} />
        <ListCard>
          {BREATHING_FIELDS.map((field) => (
            <BreathingFieldRow
              key={field}
              field={field}
              text={form[field]}
              onChange={(text) => setEditedForm({ ...form, [field]: text })}
            />
          ))}
          <SwitchRow
            title={t('voice')}
            subtitle={isVoiceAllowed ? undefined : t('voiceOffInSettings')}
            isOn={form.voice && isVoiceAllowed}
            isDisabled={!isVoiceAllowed}
            onChange={(voice) => setEditedForm({ ...form, voice })}
          />
        </ListCard>
        {settings && !isGentlePattern(settings) && <Notice tone="negative" message={t('caution')} />}
      </ScrollBody>
      <ActionBar flexDirection="row" flexWrap="wrap">
        <Button
          variant="secondary"
          flexGrow={1}
          label={t(selectedPattern?.preset ? 'editPreset' : 'savePreset')}
          isDisabled={!settings}
          onPress={() => setIsPresetSheetOpen(true)}
        />
        <Button flexGrow={8} label={t('common:start')} isDisabled={!settings} onPress={startSession} />
      </ActionBar>
      {isPresetSheetOpen && settings && (
        <PresetSheet
          settings={settings}
          preset={selectedPattern?.preset}
          onClose={() => setIsPresetSheetOpen(false)}
        />
      )}
    </>
  );
}
