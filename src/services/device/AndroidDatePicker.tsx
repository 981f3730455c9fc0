import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { parseCalendarDate, toCalendarDate } from '../../utils/calendarDate';
import type { DatePickerProps } from './types';

const AndroidDatePicker = ({
  initialDate,
  minimumDate,
  maximumDate,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps) => {
  // Effect events read the latest props, so a re-render does not reopen the dialog.
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseCalendarDate(initialDate),
      minimumDate: parseCalendarDate(minimumDate),
      maximumDate: parseCalendarDate(maximumDate),
      // Birth, issue and expiry dates are usually years from today.
      startOnYearSelection: true,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, date) => handleConfirm(toCalendarDate(date)),
      onDismiss: () => handleCancel(),
      onError: error => {
        console.warn('DateTimePickerAndroid.open failed', error);
        handleCancel();
      },
    }),
  );

  useEffect(() => {
    openDialog();
    // The dialog is a separate window, which would stay above the lock screen.
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
};

export default AndroidDatePicker;
