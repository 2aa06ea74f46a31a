import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';

interface IncompleteBackupSheetProps {
  onRetry: () => void;
  onContinue: () => void;
  onClose: () => void;
}

export function IncompleteBackupSheet({
  onRetry,
  onContinue,
  onClose,
}: IncompleteBackupSheetProps): ReactNode {
  const { t } = useTranslation(['backup', 'common']);

  return (
    <Sheet title={t('partial.title')} onClose={onClose}>
      <Text marginBottom="s">{t('partial.body')}</Text>
      <Button label={t('partial.confirm')} onPress={onContinue} />
      <Button variant="outline" label={t('common:retry')} onPress={onRetry} />
    </Sheet>
  );
}
