import { countRemainingNoteCharacters } from '@leeward/core';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { TextField } from '../../../components/TextField';

/** The counter appears when this many characters or fewer remain. */
const COUNTER_THRESHOLD = 100;

interface NoteFieldProps {
  value: string;
  onChange: (note: string) => void;
  ref: Ref<TextInput>;
}

/** The input has no `maxLength`, which would silently cut off pasted or dictated text. */
export function NoteField({ value, onChange, ref }: NoteFieldProps): ReactNode {
  const { t } = useTranslation('diary');
  const remainingCount = countRemainingNoteCharacters(value);
  return (
    <TextField
      ref={ref}
      multiline
      isLabelHidden
      label={t('note')}
      placeholder={t('notePlaceholder')}
      value={value}
      onChangeText={onChange}
      minHeight={72}
      maxHeight={140}
      hint={remainingCount <= COUNTER_THRESHOLD ? t('noteRemaining', { count: remainingCount }) : undefined}
      error={remainingCount < 0 ? t('noteTooLong', { count: -remainingCount }) : undefined}
    />
  );
}
