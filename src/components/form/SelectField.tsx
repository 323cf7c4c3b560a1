import { useController, type FieldValues } from 'react-hook-form';

import { SelectRow, type SelectRowProps } from '../controls/SelectRow';
import type { FieldProps } from './TextField';

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FieldProps<Values, Output> & Omit<SelectRowProps<unknown>, 'value' | 'onChange'>) {
  const { field } = useController({ control, name });
  return <SelectRow {...rowProps} value={field.value} onChange={field.onChange} />;
}
