import { StyleSheet, View } from 'react-native';

import {
  getTintColor,
  getToneColorName,
  radii,
  spacing,
  TEXT_TINT_OPACITY,
  useTheme,
  type Tone,
} from '@/infrastructure/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { colors } = useTheme();
  const colorName = getToneColorName(tone);
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: getTintColor(colors[colorName], TEXT_TINT_OPACITY) },
      ]}
    >
      {icon && <Icon name={icon} size={13} color={colorName} />}
      <Text variant="badge" color={colorName} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.sheet,
  },
  label: { flexShrink: 1 },
});
