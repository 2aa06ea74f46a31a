import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { type RateLimitKind, useDescribeError } from './useDescribeError';
import { useShowConfirmation } from './useShowConfirmation';

interface ServerActionOptions {
  /** The text of the toast that follows success. */
  confirmation?: string;
  onSuccess?: () => void;
  rateLimitKind?: RateLimitKind;
}

interface ServerAction<Input> {
  run: (input: Input) => void;
  isBusy: boolean;
  error: Error | null;
  errorMessage: string | undefined;
  clearError: () => void;
}

/** Wraps a request for use as an event handler. It ignores a second tap while the request runs. */
export function useServerAction<Input = void>(
  action: (input: Input) => Promise<unknown>,
  { confirmation, onSuccess, rateLimitKind }: ServerActionOptions = {},
): ServerAction<Input> {
  const describeError = useDescribeError(rateLimitKind);
  const showConfirmation = useShowConfirmation();
  const isRunningRef = useRef(false);
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (input: Input) => action(input),
    onSuccess: () => {
      onSuccess?.();
      if (confirmation) showConfirmation({ kind: 'success', message: confirmation });
    },
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  return {
    run: (input) => {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      mutate(input);
    },
    isBusy: isPending,
    error,
    errorMessage: error ? describeError(error) : undefined,
    clearError: () => {
      if (error) reset();
    },
  };
}
