import type { ReactNode } from 'react';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useServerAction } from '../hooks/useServerAction';

import { ActionError } from './ActionError';

interface ServerActionSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** The text of the toast that follows success. */
  confirmation: string;
  action: () => Promise<unknown>;
  onClose: () => void;
}

/** Asks before a request, and stays open with the cause if it fails. */
export function ServerActionSheet({
  action,
  confirmation,
  ...sheetProps
}: ServerActionSheetProps): ReactNode {
  const { run, isBusy, errorMessage } = useServerAction(action, {
    confirmation,
    onSuccess: sheetProps.onClose,
  });
  return (
    <ConfirmSheet {...sheetProps} isBusy={isBusy} onConfirm={run}>
      <ActionError message={errorMessage} />
    </ConfirmSheet>
  );
}
