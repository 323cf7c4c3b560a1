import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyleHook, radii, sizes, spacing } from '@/infrastructure/theme';

import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** `close` for a chip that a press removes, `arrow-drop-down` for one that opens a sheet. */
  trailingIcon?: IconName;
  isSelected?: boolean;
  isDashed?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  onPress?: () => void;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected,
  isDashed,
  isDisabled,
  accessibilityLabel = label,
  onPress,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  const content = (
    <View style={[styles.chip, isSelected && styles.selected, isDashed && styles.dashed]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </View>
  );
  if (!onPress) return <View style={styles.target}>{content}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      {content}
    </Touchable>
  );
}

export function ChipGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

const useStyles = createStyleHook((colors) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  dashed: { borderStyle: 'dashed', borderColor: colors.secondaryText },
  label: { flexShrink: 1 },
}));
