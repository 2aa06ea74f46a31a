import { useRef, useState } from 'react';

import { useSaveChange } from './useSaveChange';

/**
 * Like `useSaveChange`, but ignores every further call while `action` runs, so that a double tap submits
 * once. Clear a form only after the write in `action`, so that a failure keeps the input.
 */
export function useSaveAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
): [save: (...parameters: Parameters) => void, isSaving: boolean] {
  const [isSaving, setIsSaving] = useState(false);
  const isRunningRef = useRef(false);

  function setIsRunning(isRunning: boolean): void {
    isRunningRef.current = isRunning;
    setIsSaving(isRunning);
  }

  const save = useSaveChange(async (...parameters: Parameters) => {
    if (isRunningRef.current) return;
    setIsRunning(true);
    try {
      await action(...parameters);
    } finally {
      setIsRunning(false);
    }
  });

  return [save, isSaving];
}
