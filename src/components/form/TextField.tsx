import { useState } from 'react';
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
  /** How many leading characters the first key replaces. */
  initialSelectionLength?: number;
}

/** Shows the schema's error message as it is, so schemas are built with translated messages. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  initialSelectionLength = 0,
  ...inputProps
}: FieldProps<Values, Output> & TextFieldProps) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const errorMessage = fieldState.error?.message;
  // React Native restores a controlled selection after each key, so the first input releases it.
  const [selectionLength, setSelectionLength] = useState(initialSelectionLength);

  function handleChangeText(text: string) {
    setSelectionLength(0);
    field.onChange(text);
  }

  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        value={field.value}
        selection={selectionLength > 0 ? { start: 0, end: selectionLength } : undefined}
        onSelectionChange={() => setSelectionLength(0)}
        onChangeText={handleChangeText}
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
