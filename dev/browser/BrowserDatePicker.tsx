import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';

import type { DatePickerProps } from '@/infrastructure/device/services';
import { fontFamilies, fontSizes, radii, spacing, useTheme } from '@/infrastructure/theme';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const { mode, value, minimumDate, maximumDate, onChange, onClose } = props;
  const { colors, scheme } = useTheme();
  const pattern = VALUE_PATTERNS[mode];
  const formatLimit = (limit?: Date) =>
    limit && mode === 'date' ? format(limit, pattern) : undefined;
  return (
    <input
      autoFocus
      required
      type={mode}
      aria-label={props.accessibilityLabel}
      defaultValue={format(value, pattern)}
      min={formatLimit(minimumDate)}
      max={formatLimit(maximumDate)}
      onChange={({ target }) => {
        if (target.validity.valid) onChange(parse(target.value, pattern, value));
      }}
      onKeyDown={({ key }) => {
        if (key === 'Enter') onClose();
      }}
      style={{
        margin: spacing.md,
        padding: spacing.md,
        border: 0,
        borderRadius: radii.control,
        background: colors.input,
        color: colors.text,
        colorScheme: scheme,
        fontFamily: fontFamilies.regular,
        fontSize: fontSizes.body,
      }}
    />
  );
}
