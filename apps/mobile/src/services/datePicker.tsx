import { type IsoDate, parseIsoDate, toIsoDate } from '@leeward/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { ignoreRejection } from './ignoreRejection';
import { LANGUAGE_TAGS } from './languageTags';
import type { DatePickerProps, DatePickerService } from './types';

interface NativeDateProps {
  mode: 'date';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onValueChange: (event: unknown, date: Date) => void;
}

/** The native pickers compare full timestamps, so the bounds span whole local days. */
function convertToNativeProps({ value, minimumDate, maximumDate, onPick }: DatePickerProps): NativeDateProps {
  return {
    mode: 'date',
    value: parseIsoDate(value),
    minimumDate: minimumDate === undefined ? undefined : parseIsoDate(minimumDate),
    maximumDate: maximumDate === undefined ? undefined : endOfDay(parseIsoDate(maximumDate)),
    onValueChange: (_event, date) => onPick(toIsoDate(date)),
  };
}

function InlineDatePicker(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...convertToNativeProps(props)}
      accentColor={props.accentColor}
      accessibilityLabel={props.label}
      display="inline"
      locale={LANGUAGE_TAGS[props.locale]}
      onDismiss={props.onDismiss}
      themeVariant={props.colorScheme}
    />
  );
}

function DialogDatePicker(props: DatePickerProps): null {
  const handlePick = useEffectEvent((date: IsoDate) => props.onPick(date));
  const handleDismiss = useEffectEvent(() => props.onDismiss());
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...convertToNativeProps({ ...props, onPick: (date) => handlePick(date) }),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => ignoreRejection(DateTimePickerAndroid.dismiss('date'));
  }, []);

  return null;
}

export function createDatePickerService(): DatePickerService {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: DialogDatePicker }
    : { presentation: 'inline', Picker: InlineDatePicker };
}
