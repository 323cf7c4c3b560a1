import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { useServices, type DatePickerProps } from '@/infrastructure/device/services';
import { useFormatters } from '@/infrastructure/localization';

import type { RowProps } from '../content/Row';
import { DropdownRow } from '../controls/DropdownRow';
import { FieldError } from './FieldError';
import type { FieldProps } from './TextField';

interface DateFieldProps
  extends
    Pick<RowProps, 'subtitle' | 'icon' | 'isDisabled'>,
    Partial<Pick<DatePickerProps, 'mode' | 'minimumDate' | 'maximumDate'>> {
  title: string;
}

/** A row for a `Date` value that opens the platform's date or time picker. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  mode = 'date',
  minimumDate,
  maximumDate,
  ...rowProps
}: FieldProps<Values, Output> & DateFieldProps) {
  const { DatePicker } = useServices();
  const { formatDate, formatTime } = useFormatters();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <DropdownRow
        {...rowProps}
        value={mode === 'date' ? formatDate(field.value) : formatTime(field.value)}
        onPress={() => setIsOpen(!isOpen)}
      >
        <FieldError message={fieldState.error?.message} />
      </DropdownRow>
      {isOpen && (
        <DatePicker
          mode={mode}
          value={field.value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          accessibilityLabel={rowProps.title}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
