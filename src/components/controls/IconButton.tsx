import { createStyleHook, sizes, spacing, type ColorName } from '@/infrastructure/theme';

import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 9;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  isFilled = false,
  isDisabled,
  badgeCount = 0,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isFilled && styles.filled]}
    >
      <Icon name={icon} size={isFilled ? 20 : 24} color={isFilled ? 'onPrimary' : color} />
      {badgeCount > 0 && (
        <Text
          variant="badge"
          color="onPrimary"
          align="center"
          allowFontScaling={false}
          style={styles.badge}
        >
          {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.primary },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    minWidth: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.sm,
    overflow: 'hidden',
    backgroundColor: colors.error,
  },
}));
