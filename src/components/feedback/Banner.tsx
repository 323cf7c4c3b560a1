import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  getTintColor,
  getToneColorName,
  radii,
  sizes,
  spacing,
  TEXT_TINT_OPACITY,
  useTheme,
  type Tone,
} from '@/infrastructure/theme';

import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Button, type ButtonProps } from '../controls/Button';
import { useContentInsets } from '../layout/useContentInsets';

/** The action moves to its own line rather than leave the message less room than this. */
const MIN_MESSAGE_WIDTH = 190;

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
  /** A rounded box within the content, instead of a strip below the header. */
  isInline?: boolean;
}

export function Banner({
  message,
  tone = 'warning',
  icon = 'info-outline',
  action,
  isInline,
}: BannerProps) {
  const { colors } = useTheme();
  const { paddingHorizontal } = useContentInsets();
  const { fontScale } = useWindowDimensions();
  const colorName = getToneColorName(tone);
  return (
    <View
      aria-live="polite"
      style={[
        styles.banner,
        { backgroundColor: getTintColor(colors[colorName], TEXT_TINT_OPACITY) },
        isInline ? styles.inline : { paddingHorizontal },
      ]}
    >
      <View style={[styles.content, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
        <Icon name={icon} size={20} color={colorName} />
        <Text variant="label" weight="regular" color={colorName} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button variant="text" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 10,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
  },
  inline: { paddingHorizontal: spacing.md, borderRadius: radii.control },
  message: { flex: 1, paddingVertical: 10 },
  action: { paddingHorizontal: 0 },
});
