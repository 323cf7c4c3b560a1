import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { use, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon, Text, Touchable } from '@/components';
import { useCommonTranslation } from '@/infrastructure/localization';
import { BAR_MAX_FONT_SCALE, createStyleHook, sizes, useTheme } from '@/infrastructure/theme';

const BAR_HEIGHT = 64;
const BUTTON_OVERHANG = sizes.createButton / 2;
const NOTCH_RADIUS = BUTTON_OVERHANG + 7;
const CORNER_RADIUS = 10;

/** The bar's outline: a semicircular notch around the button, joined by two rounded corners. */
function buildOutlinePath(width: number, height: number): string {
  const notchStart = width / 2 - NOTCH_RADIUS;
  const notchEnd = width / 2 + NOTCH_RADIUS;
  return [
    `M -1 0.5 H ${notchStart - CORNER_RADIUS}`,
    `Q ${notchStart - 1} 0.5 ${notchStart + 1} ${CORNER_RADIUS}`,
    `A ${NOTCH_RADIUS} ${NOTCH_RADIUS} 0 0 0 ${notchEnd - 1} ${CORNER_RADIUS}`,
    `Q ${notchEnd + 1} 0.5 ${notchEnd + CORNER_RADIUS} 0.5`,
    `H ${width + 1} V ${height + 1} H -1 Z`,
  ].join(' ');
}

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  onCreate,
}: BottomTabBarProps & { onCreate: () => void }) {
  const styles = useStyles();
  const t = useCommonTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const barHeight = BAR_HEIGHT + insets.bottom;

  useEffect(() => reportHeight?.(barHeight + BUTTON_OVERHANG), [reportHeight, barHeight]);

  const tabs = state.routes.map((route, index) => {
    const options = descriptors[route.key]?.options;
    const isFocused = state.index === index;
    const colorName = isFocused ? 'primary' : 'secondaryText';

    function handlePress() {
      // The focused tab's stack listens to this event and returns to its first screen.
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isFocused) navigation.navigate(route.name);
    }

    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-label={options?.title}
        aria-selected={isFocused}
        onPress={handlePress}
        style={styles.tab}
      >
        {options?.tabBarIcon?.({ focused: isFocused, color: colors[colorName], size: 26 })}
        <Text
          variant="badge"
          weight={isFocused ? 'semibold' : 'regular'}
          color={colorName}
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {options?.title}
        </Text>
        <View style={[styles.dot, isFocused && styles.focusedDot]} />
      </Touchable>
    );
  });

  return (
    <View style={[styles.container, { height: barHeight + BUTTON_OVERHANG }]}>
      <View style={styles.outline}>
        <Svg width={width} height={barHeight}>
          <Path
            d={buildOutlinePath(width, barHeight)}
            fill={colors.surface}
            stroke={colors.border}
          />
        </Svg>
      </View>
      <View role="tablist" style={styles.tabs}>
        {tabs.slice(0, 2)}
        <View style={styles.notch} />
        {tabs.slice(2)}
      </View>
      <Touchable aria-label={t('tabs.create')} onPress={onCreate} style={styles.createButton}>
        <Icon name="add" size={32} color="onPrimary" />
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  outline: { position: 'absolute', left: 0, bottom: 0, backgroundColor: colors.background },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 560,
    height: BAR_HEIGHT,
    marginTop: BUTTON_OVERHANG,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingTop: 4 },
  notch: { width: NOTCH_RADIUS * 2 },
  dot: { width: 4, height: 4, marginTop: 1, borderRadius: 2 },
  focusedDot: { backgroundColor: colors.primary },
  createButton: {
    position: 'absolute',
    top: 0,
    width: sizes.createButton,
    height: sizes.createButton,
    borderRadius: sizes.createButton / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    boxShadow: '0 4px 10px rgba(11, 21, 48, 0.3)',
  },
}));
