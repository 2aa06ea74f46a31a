import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDatePickerService } from './datePicker';
import type { DatePickerProps } from './types';

const mockRenderInline = jest.fn();
const mockOpenDialog = jest.fn();
const mockDismissDialog = jest.fn();

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props: object) => mockRenderInline(props),
  DateTimePickerAndroid: {
    open: (props: object) => mockOpenDialog(props),
    dismiss: () => mockDismissDialog(),
  },
}));

const { Picker, presentation } = createDatePickerService();

function renderPicker(overrides: Partial<DatePickerProps> = {}) {
  const props: DatePickerProps = {
    label: 'From',
    value: '2026-03-15',
    locale: 'de',
    colorScheme: 'dark',
    accentColor: '#7C3AED',
    onPick: jest.fn(),
    onDismiss: jest.fn(),
    ...overrides,
  };
  const view = render(<Picker {...props} />);
  const nativeProps = (presentation === 'dialog' ? mockOpenDialog : mockRenderInline).mock.lastCall[0];
  return { props, nativeProps, view };
}

beforeEach(() => {
  jest.clearAllMocks();
  mockRenderInline.mockReturnValue(null);
  mockDismissDialog.mockResolvedValue(true);
});

test('is inline on iOS and a dialog on Android', () => {
  expect(presentation).toBe(Platform.select({ ios: 'inline', android: 'dialog' }));
});

test.each([0, 23])('reports the local date of a value picked at %d:30', (hour) => {
  const { props, nativeProps } = renderPicker();
  nativeProps.onValueChange({}, new Date(2026, 2, 20, hour, 30));
  expect(props.onPick).toHaveBeenCalledWith('2026-03-20');
});

test('reports a dismissal without picking', () => {
  const { props, nativeProps } = renderPicker();
  nativeProps.onDismiss();
  expect(props.onDismiss).toHaveBeenCalled();
  expect(props.onPick).not.toHaveBeenCalled();
});

test('spans the whole day for a one-day range', () => {
  const { nativeProps } = renderPicker({ minimumDate: '2026-03-15', maximumDate: '2026-03-15' });
  expect(nativeProps).toMatchObject({
    minimumDate: new Date(2026, 2, 15),
    maximumDate: new Date(2026, 2, 15, 23, 59, 59, 999),
  });
});

if (Platform.OS === 'ios') {
  test('follows the language and theme of the app', () => {
    expect(renderPicker().nativeProps).toMatchObject({ locale: 'de-DE', themeVariant: 'dark' });
  });
} else {
  test('reports a native error as a dismissal', () => {
    const { props, nativeProps } = renderPicker();
    nativeProps.onError(new Error('No activity.'));
    expect(props.onDismiss).toHaveBeenCalled();
  });

  test('keeps one dialog across renders and calls the latest onPick', () => {
    const { props, nativeProps, view } = renderPicker();
    const onPick = jest.fn();
    view.rerender(<Picker {...props} onPick={onPick} />);
    nativeProps.onValueChange({}, new Date(2026, 2, 20));
    expect(mockOpenDialog).toHaveBeenCalledTimes(1);
    expect(onPick).toHaveBeenCalledWith('2026-03-20');
  });

  test('closes the dialog on unmount', () => {
    renderPicker().view.unmount();
    expect(mockDismissDialog).toHaveBeenCalled();
  });
}
