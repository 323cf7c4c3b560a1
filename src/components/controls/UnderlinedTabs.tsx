import { View } from 'react-native';

import { BAR_MAX_FONT_SCALE, createStyleHook, sizes, spacing } from '@/infrastructure/theme';

import { Text } from '../content/Text';
import type { TabsProps } from './SegmentedControl';
import { Touchable } from './Touchable';

/** Goes into the `tabs` slot of a `Header`. */
export function UnderlinedTabs<Value extends string>({
  options,
  value,
  onChange,
}: TabsProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              weight="semibold"
              color={isSelected ? 'primary' : 'secondaryText'}
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  tabs: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.primary },
}));
