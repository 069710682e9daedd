import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeTimePicker } from './NativeTimePicker';

// The iOS component and the Android function take the same props, so one mock records both.
const mockShowPicker = jest.fn();
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props: object) => mockShowPicker(props),
  DateTimePickerAndroid: { open: (props: object) => mockShowPicker(props), dismiss: jest.fn() },
}));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }));

function createProps() {
  return { title: 'Start time', initialMinutes: 570, onConfirm: jest.fn(), onCancel: jest.fn() };
}

function getPickerProps() {
  return mockShowPicker.mock.lastCall[0];
}

function confirmTime(hours: number, minutes: number) {
  act(() => getPickerProps().onValueChange({}, new Date(2024, 0, 10, hours, minutes)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

function cancelPicker() {
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  else getPickerProps().onDismiss();
}

it('opens at the initial time', () => {
  render(<NativeTimePicker {...createProps()} />);

  expect(getPickerProps().value.toTimeString()).toMatch(/^09:30/);
});

it('confirms the chosen time as minutes since midnight', () => {
  const props = createProps();
  render(<NativeTimePicker {...props} />);

  confirmTime(23, 59);

  expect(props.onConfirm.mock.calls).toEqual([[1439]]);
});

it('confirms through the latest callback after a re-render', () => {
  render(<NativeTimePicker {...createProps()} />);
  const latestProps = createProps();
  screen.rerender(<NativeTimePicker {...latestProps} />);

  confirmTime(8, 0);

  expect(latestProps.onConfirm).toHaveBeenCalledWith(480);
});

it('reports a cancellation', () => {
  const props = createProps();
  render(<NativeTimePicker {...props} />);

  cancelPicker();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});
