import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useSettings } from '../../../hooks/useSettings';
import { useUpdateSettings } from '../../../hooks/useUpdateSettings';

/** A card rather than a dialog, so that it never stands between the user and Help now. */
export function SafetyNote(): ReactNode {
  const { t } = useTranslation();
  const { safetyNoteSeen } = useSettings();
  const updateSettings = useUpdateSettings();
  if (safetyNoteSeen) return null;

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
