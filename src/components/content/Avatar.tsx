import { View } from 'react-native';

import { colorSchemes, getUserColor } from '@/infrastructure/theme';

import { Text } from './Text';

interface AvatarProps {
  userId: string;
  name: string;
  size?: number;
}

function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(([initial = '']) => initial.toUpperCase());
  return initials.length > 1 ? `${initials[0]}${initials.at(-1)}` : initials.join('');
}

export function Avatar({ userId, name, size = 40 }: AvatarProps) {
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: getUserColor(userId),
      }}
    >
      <Text
        weight="semibold"
        align="center"
        allowFontScaling={false}
        style={{ color: colorSchemes.light.onPrimary, fontSize: size * 0.38, lineHeight: size }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
