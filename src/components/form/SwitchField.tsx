import { useController, type FieldValues } from 'react-hook-form';

import { SwitchRow, type SwitchRowProps } from '../controls/SwitchRow';
import type { FieldProps } from './TextField';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FieldProps<Values, Output> & Omit<SwitchRowProps, 'value' | 'onChange'>) {
  const { field } = useController({ control, name });
  return <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />;
}
