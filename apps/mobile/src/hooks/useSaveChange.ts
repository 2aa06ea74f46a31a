import { WriteRefusedError } from '@leeward/core';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../providers/ToastProvider';

/**
 * Wraps a write to the device store for use as an event handler, and shows a failure. Every call is
 * saved, as a switch or a choice needs. To submit a form, use `useSaveAction`.
 */
export function useSaveChange<Parameters extends unknown[]>(
  write: (...parameters: Parameters) => Promise<unknown>,
): (...parameters: Parameters) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();

  function showFailure(error: unknown): void {
    showToast({
      kind: 'error',
      message: t(error instanceof WriteRefusedError ? 'saveRefused' : 'saveFailed'),
    });
  }

  return (...parameters) => void write(...parameters).catch(showFailure);
}
