import type { DatePickerProps, DatePickerService } from '@leeward/mobile/src/services/types';
import type { ReactElement } from 'react';

function DateInput(props: DatePickerProps): ReactElement {
  const { label, value, minimumDate, maximumDate, colorScheme, accentColor, onPick, onDismiss } = props;

  return (
    <input
      type="date"
      aria-label={label}
      required
      defaultValue={value}
      // Without a minimum, a partly typed year such as 0002 would be picked.
      min={minimumDate ?? '1900-01-01'}
      max={maximumDate ?? '9999-12-31'}
      onChange={({ target }) => {
        if (target.validity.valid) onPick(target.value);
      }}
      onKeyDown={({ key }) => {
        if (key === 'Escape') onDismiss();
      }}
      style={{
        colorScheme,
        background: 'transparent',
        border: `1px solid ${accentColor}`,
        borderRadius: 12,
        font: '17px system-ui',
        padding: 14,
      }}
    />
  );
}

export const browserDatePicker: DatePickerService = { presentation: 'inline', Picker: DateInput };
