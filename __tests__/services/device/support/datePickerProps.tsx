import { Button } from 'react-native';
import type { DatePickerProps } from '../../../../src/services/device/types';

export function createDatePickerProps(): DatePickerProps {
  return {
    label: 'Date of birth',
    initialDate: '1990-05-14',
    minimumDate: '1920-01-01',
    maximumDate: '2008-12-31',
    language: 'lo',
    isDark: false,
    confirmLabel: 'ຕົກລົງ',
    cancelLabel: 'ຍົກເລີກ',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    renderSheet: (picker, onDone) => (
      <>
        {picker}
        <Button title="Done" onPress={onDone} />
      </>
    ),
  };
}
