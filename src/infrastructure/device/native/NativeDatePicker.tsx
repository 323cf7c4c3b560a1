import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { useLanguage } from '../../localization';
import { useTheme } from '../../theme';
import type { DatePickerProps } from '../services';

function AndroidDatePicker(props: DatePickerProps): null {
  const { mode, value, minimumDate, maximumDate, onChange, onClose } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: true,
      onDismiss: onClose,
      onValueChange: (_event, date) => {
        onClose();
        onChange(date);
      },
    }),
  );

  // The library's component would reopen the dialog, and lose the selection, on every render.
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosDatePicker({ onChange, onClose, ...props }: DatePickerProps): ReactElement {
  const { colors, scheme } = useTheme();
  const language = useLanguage();
  return (
    <DateTimePicker
      {...props}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      locale={language === 'de' ? 'de-DE' : 'en-GB'}
      themeVariant={scheme}
      accentColor={colors.primary}
      onValueChange={(_event, date) => {
        onChange(date);
        // Each wheel of the time picker reports its own change, so that picker stays open.
        if (props.mode === 'date') onClose();
      }}
    />
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
