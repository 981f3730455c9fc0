import { useRef } from 'react';
import type { DatePickerProps } from '../../../src/services/device/types';

const BrowserDatePicker = ({
  label,
  initialDate,
  minimumDate,
  maximumDate,
  onConfirm,
  renderSheet,
}: DatePickerProps) => {
  const inputRef = useRef<HTMLInputElement>(null);

  const handleDone = () => {
    if (inputRef.current?.reportValidity()) {
      onConfirm(inputRef.current.value);
    }
  };

  return renderSheet(
    <input
      ref={inputRef}
      required
      type="date"
      className="date-input"
      aria-label={label}
      defaultValue={initialDate}
      min={minimumDate}
      max={maximumDate}
    />,
    handleDone,
  );
};

export default BrowserDatePicker;
