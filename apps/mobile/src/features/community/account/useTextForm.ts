import { type CommunityTextKind, findLengthViolation } from '@leeward/core';
import { useState } from 'react';

import { useLengthError } from '../hooks/useLengthError';
import { useServerAction } from '../hooks/useServerAction';

interface TextFormOptions {
  kind: CommunityTextKind;
  initialText?: string;
  saveText: (text: string) => Promise<void>;
  confirmation?: string;
  onSuccess?: () => void;
}

interface TextForm {
  fieldProps: { value: string; error?: string; onChangeText: (text: string) => void };
  submitForm: () => void;
  isSaving: boolean;
}

/** The state of a form with one field, whose length is checked before it is sent. */
export function useTextForm({ kind, initialText = '', saveText, ...options }: TextFormOptions): TextForm {
  const [text, setText] = useState(initialText);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const lengthError = useLengthError(kind, text, wasSubmitted);
  const saving = useServerAction(saveText, options);

  return {
    fieldProps: {
      value: text,
      error: lengthError ?? saving.errorMessage,
      onChangeText: (changedText) => {
        saving.clearError();
        setText(changedText);
      },
    },
    submitForm: () => {
      setWasSubmitted(true);
      if (!findLengthViolation(kind, text)) saving.run(text);
    },
    isSaving: saving.isBusy,
  };
}
