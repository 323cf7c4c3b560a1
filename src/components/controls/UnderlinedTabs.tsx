import { View } from 'react-native';

import { BAR_MAX_FONT_SCALE, createStyleHook, sizes, spacing } from '@/infrastructure/theme';

import { Text } from '../content/Text';
import { TabList, type TabsProps } from './TabList';

/** Goes into the `tabs` slot of a `Header`. */
export function UnderlinedTabs<Value extends string>(props: TabsProps<Value>) {
  const styles = useStyles();
  return (
    <TabList {...props} style={styles.tabs} tabStyle={styles.tab}>
      {(label, isSelected) => (
        <View style={[styles.label, isSelected && styles.selected]}>
          <Text
            variant="label"
            weight="semibold"
            color={isSelected ? 'primary' : 'secondaryText'}
            align="center"
            numberOfLines={1}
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
  tabs: { flexDirection: 'row' },
  tab: { flexGrow: 1, flexShrink: 1 },
  label: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.primary },
}));
