import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use } from 'react';
import { TextInput as NativeTextInput, type TextInputProps } from 'react-native';

import { useOptionalSession } from '@/infrastructure/api/session';
import {
  createStyleHook,
  fontFamilies,
  fontSizes,
  radii,
  spacing,
  useTheme,
} from '@/infrastructure/theme';

import { IsInSheetContext } from '../overlays/IsInSheetContext';

export function TextInput({ style, ...props }: TextInputProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const session = useOptionalSession();
  // A sheet moves above the keyboard only for its own input component.
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : NativeTextInput;
  return (
    <Input
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      onChange={session?.recordUserActivity}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    outlineColor: colors.accent,
    backgroundColor: colors.input,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: fontSizes.body,
  },
}));
