import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useUpdateSettings } from '../../../hooks/useUpdateSettings';
import { useStores } from '../../../providers/contexts';

/** A card rather than a dialog, so that it never stands between the user and Help now. */
export function SafetyNote(): ReactNode {
  const { t } = useTranslation();
  const { status, value } = useStore(useStores().settings);
  const updateSettings = useUpdateSettings();
  // Unreadable settings could not store the acknowledgement, so the note would never close.
  if (status !== 'ready' || value.safetyNoteSeen) return null;

  return (
    <Notice icon={HeartHandshake} title={t('safetyNote.title')} message={t('safetyNote.body')}>
      <Button
        variant="outline"
        size="small"
        label={t('safetyNote.acknowledge')}
        onPress={() => updateSettings({ safetyNoteSeen: true })}
      />
    </Notice>
  );
}
