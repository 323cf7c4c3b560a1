import { View } from 'react-native';

import { getTintColor, sizes, useTheme } from '@/infrastructure/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  /** A hex colour; the primary colour by default. */
  tint?: string;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tint, size = sizes.tile, isRound = false }: IconTileProps) {
  const { colors } = useTheme();
  const iconColor = tint ?? colors.primary;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / (isRound ? 2 : 4),
        backgroundColor: getTintColor(iconColor),
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.56)} tint={iconColor} />
    </View>
  );
}
