import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Touchable } from './Touchable';

export interface TabsProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

interface TabListProps<Value extends string> extends TabsProps<Value> {
  style: ViewStyle;
  tabStyle: ViewStyle;
  children: (label: string, isSelected: boolean) => ReactNode;
}

export function TabList<Value extends string>({
  options,
  value,
  onChange,
  style,
  tabStyle,
  children,
}: TabListProps<Value>) {
  return (
    <View role="tablist" style={style}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={tabStyle}
        >
          {children(option.label, option.value === value)}
        </Touchable>
      ))}
    </View>
  );
}
