import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import AndroidDatePicker from '../../../src/services/device/AndroidDatePicker';
import { createDatePickerProps } from './support/datePickerProps';
import { createNativeError, muteWarnings } from './support/nativeErrors';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const dialog = jest.mocked(DateTimePickerAndroid);

function renderPicker() {
  const props = createDatePickerProps();
  render(<AndroidDatePicker {...props} />);
  return props;
}

function getDialogOptions() {
  return dialog.open.mock.lastCall?.[0];
}

function confirmDate(date: Date): void {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 420 } };
  getDialogOptions()?.onValueChange?.(event, date);
}

beforeEach(() => jest.clearAllMocks());

it('opens the dialog with the dates in local time', () => {
  renderPicker();

  expect(getDialogOptions()).toMatchObject({
    value: new Date(1990, 4, 14, 12),
    minimumDate: new Date(1920, 0, 1, 12),
    maximumDate: new Date(2008, 11, 31, 12),
  });
});

it('opens the dialog with translated buttons', () => {
  renderPicker();

  expect(getDialogOptions()).toMatchObject({
    positiveButton: { label: 'ຕົກລົງ' },
    negativeButton: { label: 'ຍົກເລີກ' },
  });
});

it.each([0, 23])('confirms the local calendar date at hour %i', hour => {
  const { onConfirm } = renderPicker();

  confirmDate(new Date(1985, 0, 2, hour));

  expect(onConfirm).toHaveBeenCalledWith('1985-01-02');
});

it('cancels when the user dismisses the dialog', () => {
  const { onCancel } = renderPicker();

  getDialogOptions()?.onDismiss?.();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('cancels when the dialog fails to open', () => {
  muteWarnings();
  const { onCancel } = renderPicker();

  getDialogOptions()?.onError?.(
    createNativeError('E_NO_ACTIVITY', 'Not attached to an Activity'),
  );

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('does not reopen the dialog when a callback prop changes', () => {
  const props = renderPicker();

  screen.rerender(<AndroidDatePicker {...props} onConfirm={jest.fn()} />);

  expect(dialog.open).toHaveBeenCalledTimes(1);
});

it('calls the latest onConfirm', () => {
  const props = renderPicker();
  const onConfirm = jest.fn();
  screen.rerender(<AndroidDatePicker {...props} onConfirm={onConfirm} />);

  confirmDate(new Date(1985, 0, 2));

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

it('dismisses the dialog on unmount', () => {
  renderPicker();

  screen.unmount();

  expect(dialog.dismiss).toHaveBeenCalledWith('date');
});
