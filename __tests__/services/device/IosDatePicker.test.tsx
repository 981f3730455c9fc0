import { fireEvent, render, screen } from '@testing-library/react-native';
import IosDatePicker from '../../../src/services/device/IosDatePicker';
import type { DatePickerProps } from '../../../src/services/device/types';
import { createDatePickerProps } from './support/datePickerProps';

function renderPicker(overrides: Partial<DatePickerProps> = {}) {
  const props = { ...createDatePickerProps(), ...overrides };
  render(<IosDatePicker {...props} />);
  return props;
}

function getNativePicker() {
  return screen.getByLabelText('Date of birth');
}

function selectDate(date: Date): void {
  fireEvent(getNativePicker(), 'change', {
    nativeEvent: { timestamp: date.getTime(), utcOffset: 420 },
  });
}

it('confirms initialDate when the spinner is untouched', () => {
  const { onConfirm } = renderPicker();

  fireEvent.press(screen.getByText('Done'));

  expect(onConfirm).toHaveBeenCalledWith('1990-05-14');
});

it('confirms the selected date', () => {
  const { onConfirm } = renderPicker();
  selectDate(new Date(1985, 0, 2));

  fireEvent.press(screen.getByText('Done'));

  expect(onConfirm).toHaveBeenCalledWith('1985-01-02');
});

it('does not confirm before Done is pressed', () => {
  const { onConfirm } = renderPicker();

  selectDate(new Date(1985, 0, 2));

  expect(onConfirm).not.toHaveBeenCalled();
});

it('limits the spinner to the date range', () => {
  renderPicker();

  expect(getNativePicker().props).toMatchObject({
    minimumDate: new Date(1920, 0, 1, 12).getTime(),
    maximumDate: new Date(2008, 11, 31, 12).getTime(),
  });
});

it.each([
  ['lo', 'lo-LA'],
  ['en', 'en-GB'],
] as const)('maps language %s to locale %s', (language, locale) => {
  renderPicker({ language });

  expect(getNativePicker()).toHaveProp('locale', locale);
});

it("follows the app's dark theme", () => {
  renderPicker({ isDark: true });

  expect(getNativePicker()).toHaveProp('themeVariant', 'dark');
});
