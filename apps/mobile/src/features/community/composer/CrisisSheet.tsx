import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { CrisisResourceList } from '../../../components/CrisisResourceList';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useCountryCode } from '../../../hooks/useSettings';

export interface CrisisSheetProps {
  onSend: () => void;
  onClose: () => void;
}

export function CrisisSheet({ onSend, onClose }: CrisisSheetProps): ReactNode {
  const { t } = useTranslation('community');
  const countryCode = useCountryCode();
  return (
    <Sheet title={t('crisis.title')} onClose={onClose}>
      <Text>{t('crisis.body')}</Text>
      <CrisisResourceList countryCode={countryCode} />
      <Text variant="caption" textAlign="center">
        {t('crisis.privacy')}
      </Text>
      <Button variant="secondary" label={t('crisis.send')} onPress={onSend} />
      <Button variant="text" size="small" label={t('crisis.edit')} onPress={onClose} />
    </Sheet>
  );
}
