import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type Role } from 'react-native';

import { getTintColor, spacing, useTheme } from '@/infrastructure/theme';

import { Touchable } from '../controls/Touchable';
import { Card } from './Card';
import { FileName } from './FileName';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text, type TextProps } from './Text';

export interface RowProps {
  title: string | ReactElement;
  /** Keeps the title on one line and truncates it in the middle, so that the extension shows. */
  isFileName?: boolean;
  /** A string, or elements such as badges that are laid out in a wrapping line. */
  subtitle?: ReactNode;
  /** Shorthand for a small `IconTile` as `leading`. */
  icon?: IconName;
  leading?: ReactNode;
  /** Text or a non-interactive element at the end of the pressable area. */
  value?: ReactNode;
  /** Controls with their own press handlers, outside the pressable area. */
  trailing?: ReactNode;
  indicator?: keyof typeof INDICATOR_ICONS;
  /** Content below the subtitle. */
  children?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isChecked?: boolean;
  role?: Role;
  accessibilityLabel?: string;
  onPress?: () => void;
  onLongPress?: () => void;
}

const INDICATOR_ICONS = { chevron: 'chevron-right', dropdown: 'arrow-drop-down' } as const;

/** A row of a `GroupedCard` or a sheet. */
export function Row(props: RowProps) {
  const { trailing, role, accessibilityLabel, isChecked, isDisabled, onPress, onLongPress } = props;
  const contentStyle = [styles.content, Boolean(trailing) && styles.contentBeforeTrailing];
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={role}
          aria-label={accessibilityLabel}
          aria-checked={isChecked}
          disabled={isDisabled}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={contentStyle}
        >
          <RowContent {...props} />
        </Touchable>
      ) : (
        <View accessible aria-label={accessibilityLabel} style={contentStyle}>
          <RowContent {...props} />
        </View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

/** A row in a card of its own, as used in lists. */
export function CardRow(props: RowProps) {
  const { colors } = useTheme();
  const checkedStyle = { borderColor: colors.accent, backgroundColor: getTintColor(colors.accent) };
  return (
    <Card isPadded={false} style={props.isChecked && checkedStyle}>
      <Row {...props} />
    </Card>
  );
}

function RowContent({
  title,
  isFileName,
  subtitle,
  icon,
  leading,
  value,
  indicator,
  children,
  isDestructive,
}: RowProps) {
  const { colors } = useTheme();
  return (
    <>
      {icon && <IconTile icon={icon} size={36} tint={isDestructive ? colors.error : undefined} />}
      {leading}
      <View style={styles.texts}>
        <RowTitle
          title={title}
          isFileName={isFileName}
          weight={subtitle || leading ? 'semibold' : 'medium'}
          color={isDestructive ? 'error' : 'text'}
        />
        {subtitle ? (
          <View style={styles.subtitle}>
            {typeof subtitle === 'string' ? <Text variant="secondary">{subtitle}</Text> : subtitle}
          </View>
        ) : null}
        {children}
      </View>
      {value || indicator ? (
        <View style={styles.value}>
          {typeof value === 'string' ? (
            <Text
              variant="label"
              weight="regular"
              color="secondaryText"
              align="right"
              style={styles.valueText}
            >
              {value}
            </Text>
          ) : (
            value
          )}
          {indicator && <Icon name={INDICATOR_ICONS[indicator]} color="secondaryText" />}
        </View>
      ) : null}
    </>
  );
}

function RowTitle({
  title,
  isFileName,
  ...textProps
}: Pick<RowProps, 'title' | 'isFileName'> & Pick<TextProps, 'weight' | 'color'>) {
  if (typeof title !== 'string') return title;
  return isFileName ? (
    <FileName name={title} {...textProps} />
  ) : (
    <Text {...textProps}>{title}</Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  contentBeforeTrailing: { paddingRight: 0 },
  texts: { flex: 1, gap: 2 },
  subtitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  value: { flexDirection: 'row', alignItems: 'center', maxWidth: '50%' },
  valueText: { flexShrink: 1 },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '55%',
    paddingRight: spacing.xs,
  },
});
