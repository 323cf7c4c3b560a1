import { View } from 'react-native';

import { BAR_MAX_FONT_SCALE, createStyleHook, radii, spacing } from '@/infrastructure/theme';

import { Text } from '../content/Text';
import { TabList, type TabsProps } from './TabList';

export function SegmentedControl<Value extends string>(props: TabsProps<Value>) {
  const styles = useStyles();
  return (
    <TabList {...props} style={styles.track} tabStyle={styles.target}>
      {(label, isSelected) => (
        <View style={[styles.segment, isSelected && styles.selected]}>
          <Text
            variant="label"
            weight={isSelected ? 'semibold' : 'medium'}
            color={isSelected ? 'text' : 'secondaryText'}
            align="center"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {label}
          </Text>
        </View>
      )}
    </TabList>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.input,
  },
  target: { flex: 1, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: 10,
  },
  selected: { backgroundColor: colors.surface, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
}));
