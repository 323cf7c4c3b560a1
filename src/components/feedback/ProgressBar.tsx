import { View } from 'react-native';

import { createStyleHook, useTheme, type ColorName } from '@/infrastructure/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  /** Parts of `fraction` in their own hex colours, for a stacked bar. */
  segments?: readonly { fraction: number; tint: string }[];
}

function convertToPercent(fraction: number): number {
  return Math.min(fraction || 0, 1) * 100;
}

export function ProgressBar({ fraction, label, color = 'primary', segments }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(convertToPercent(fraction))}
      style={styles.track}
    >
      {(segments ?? [{ fraction, tint: colors[color] }]).map((segment, index) => (
        <View
          key={index}
          style={{ width: `${convertToPercent(segment.fraction)}%`, backgroundColor: segment.tint }}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    height: 6,
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
}));
