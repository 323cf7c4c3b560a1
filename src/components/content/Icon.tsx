import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import { useTheme, type ColorName } from '@/infrastructure/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A hex colour that overrides `color`. */
  tint?: string;
  /** Without a label the icon is decorative and hidden from screen readers. */
  label?: string;
}

export function Icon({ name, size = 24, color = 'text', tint, label }: IconProps) {
  const { colors } = useTheme();
  return (
    <MaterialIcons
      name={name}
      size={size}
      color={tint ?? colors[color]}
      role="img"
      aria-label={label}
      aria-hidden={label === undefined}
    />
  );
}
