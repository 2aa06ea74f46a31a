import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

/** Asks before unsaved input is dropped. */
export function DiscardSheet(props: { onConfirm: () => void; onClose: () => void }): ReactNode {
  const { t } = useTranslation('diary', { keyPrefix: 'discard' });
  return <ConfirmSheet title={t('title')} message={t('message')} confirmLabel={t('confirm')} {...props} />;
}
