import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat, useLanguage } from '../../hooks/useFormat';
import { useIsLocked } from '../../hooks/useLock';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { addYears, getToday } from '../../utils/calendarDate';
import Button from '../Button';
import Sheet from '../overlays/Sheet';
import Field from './Field';
import PickerButton from './PickerButton';
import type { FieldProps } from './types';

interface DateFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  /** The picker's range and its first date, in years from today. */
  yearOffsets: { minimum: number; initial: number; maximum: number };
  isOptional?: boolean;
}

const DateField = <Values extends FieldValues, Output>({
  control,
  name,
  label,
  yearOffsets,
  isOptional,
}: DateFieldProps<Values, Output>) => {
  const { t } = useTranslation();
  const { DatePicker } = useServices().device;
  const { formatCalendarDate } = useFormat();
  const { isDark } = useTheme();
  const language = useLanguage();
  const isLocked = useIsLocked();
  const controller = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const date: string = controller.field.value;

  const handleClose = () => setIsOpen(false);
  const handleConfirm = (newDate: string) => {
    controller.field.onChange(newDate);
    handleClose();
  };
  const renderSheet = (picker: ReactNode, onDone: () => void) => (
    <Sheet title={label} onClose={handleClose}>
      {picker}
      <Button label={t('common.done')} onPress={onDone} />
    </Sheet>
  );

  return (
    <Field controller={controller} label={label}>
      <PickerButton
        label={label}
        valueText={date ? formatCalendarDate(date) : undefined}
        placeholder={t(isOptional ? 'common.optional' : 'common.choose')}
        icon="calendar-blank-outline"
        isInvalid={controller.fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOptional && date !== '' && (
        <Button
          isCompact
          variant="link"
          label={t('common.clearDate')}
          onPress={() => handleConfirm('')}
        />
      )}
      {isOpen && !isLocked && (
        <DatePicker
          label={label}
          initialDate={date || addYears(getToday(), yearOffsets.initial)}
          minimumDate={addYears(getToday(), yearOffsets.minimum)}
          maximumDate={addYears(getToday(), yearOffsets.maximum)}
          language={language}
          isDark={isDark}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={handleConfirm}
          onCancel={handleClose}
          renderSheet={renderSheet}
        />
      )}
    </Field>
  );
};

export default DateField;
