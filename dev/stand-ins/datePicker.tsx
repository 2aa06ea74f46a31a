import type { DatePickerProps, DatePickerService } from '@leeward/mobile/src/services/types';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

/** Changing the text picks that ISO date; a blur dismisses the picker. */
function TextDatePicker({ label, value, onPick, onDismiss }: DatePickerProps): ReactElement {
  return <TextInput accessibilityLabel={label} value={value} onChangeText={onPick} onBlur={onDismiss} />;
}

export function createInMemoryDatePicker(): DatePickerService {
  return { presentation: 'dialog', Picker: TextDatePicker };
}
