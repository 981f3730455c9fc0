import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { parseCalendarDate, toCalendarDate } from '../../utils/calendarDate';
import type { Language } from '../api/schema';
import type { DatePickerProps } from './types';

// Both locales order the wheels day, month, year.
const LOCALES: Record<Language, string> = { lo: 'lo-LA', en: 'en-GB' };

const IosDatePicker = ({
  label,
  initialDate,
  minimumDate,
  maximumDate,
  language,
  isDark,
  onConfirm,
  renderSheet,
}: DatePickerProps) => {
  const [selectedDate, setSelectedDate] = useState(initialDate);

  const picker = (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      // `locale` is reliable only with the spinner.
      display="spinner"
      locale={LOCALES[language]}
      themeVariant={isDark ? 'dark' : 'light'}
      value={parseCalendarDate(selectedDate)}
      minimumDate={parseCalendarDate(minimumDate)}
      maximumDate={parseCalendarDate(maximumDate)}
      onValueChange={(_event, date) => setSelectedDate(toCalendarDate(date))}
      style={styles.picker}
    />
  );

  return renderSheet(picker, () => onConfirm(selectedDate));
};

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

export default IosDatePicker;
