import { WriteRefusedError } from '@leeward/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../providers/ToastProvider';

/**
 * Wraps a write to the device store for use as an event handler. It ignores a second tap while the
 * write runs and shows a failure. Clear a form only after the write in `action`, so that a failure keeps the input.
 */
export function useSaveAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
): [save: (...parameters: Parameters) => void, isSaving: boolean] {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [isSaving, setIsSaving] = useState(false);
  const isRunningRef = useRef(false);

  function setIsRunning(isRunning: boolean): void {
    isRunningRef.current = isRunning;
    setIsSaving(isRunning);
  }

  function showFailure(error: unknown): void {
    showToast({
      kind: 'error',
      message: t(error instanceof WriteRefusedError ? 'saveRefused' : 'saveFailed'),
    });
  }

  function save(...parameters: Parameters): void {
    if (isRunningRef.current) return;
    setIsRunning(true);
    void action(...parameters)
      .catch(showFailure)
      .finally(() => setIsRunning(false));
  }

  return [save, isSaving];
}
