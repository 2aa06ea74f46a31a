import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastContent } from '../components/Toast';

import { createRequiredContext } from './createRequiredContext';

const DURATION_MS = { confirmation: 3000, needsAttention: 8000 };

/** Replaces the current toast. Null only dismisses it. */
type ShowToast = (toast: ToastContent | null) => void;

const [ToastContext, useShowToast] = createRequiredContext<ShowToast>('ToastContext');

export { useShowToast };

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const needsAttention = toast.action !== undefined || toast.kind === 'error';
    const timeout = setTimeout(
      () => setToast(null),
      DURATION_MS[needsAttention ? 'needsAttention' : 'confirmation'],
    );
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}
