import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { fontFamilies, textVariants, useTheme, type ColorName } from '@/infrastructure/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof textVariants;
  color?: ColorName;
  weight?: keyof typeof fontFamilies;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color, weight, align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const defaultColor = variant === 'secondary' ? 'secondaryText' : 'text';
  return (
    <NativeText
      style={[
        textVariants[variant],
        { color: colors[color ?? defaultColor], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...props}
    />
  );
}
