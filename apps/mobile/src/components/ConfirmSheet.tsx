import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  isBusy?: boolean;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  isBusy,
  children,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text marginBottom="s">{message}</Text>
      {children}
      <Button variant="danger" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
      <Button variant="outline" label={t('cancel')} onPress={onClose} />
    </Sheet>
  );
}
