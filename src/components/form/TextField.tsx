import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View, type TextInputProps } from 'react-native';

import { createStyleHook } from '@/infrastructure/theme';

import { Text } from '../content/Text';
import { TextInput } from '../controls/TextInput';
import { FieldError } from './FieldError';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
}

/** Shows the schema's error message as it is, so schemas are built with translated messages. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: FieldProps<Values, Output> & TextFieldProps) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const errorMessage = fieldState.error?.message;
  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          fieldState.invalid && styles.invalid,
        ]}
        {...inputProps}
      />
      <FieldError message={errorMessage} />
      {hint && !errorMessage ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: 6 },
  input: { borderWidth: 1, borderColor: colors.border },
  multiline: { minHeight: 104, maxHeight: 220, textAlignVertical: 'top' },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
}));
