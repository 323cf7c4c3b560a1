import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, type TextProps } from './Text';

/** A name of up to this length fits a row on the narrowest phone. */
const MAX_UNSPLIT_LENGTH = 18;
/** The extension, and up to three characters before it, which often tell two copies apart. */
const SUFFIX_PATTERN = / *[!-~]{0,3}\.[a-z0-9]{1,7}$/i;

interface FileNameProps extends Omit<TextProps, 'children' | 'style'> {
  name: string;
  /** Renders the characters of `name` from `start` up to `end`. */
  renderRange?: (start: number, end: number) => ReactNode;
}

/** A name on one line. A long one is truncated before its extension, which stays visible. */
export function FileName({ name, renderRange, role, ...textProps }: FileNameProps) {
  const suffixIndex = name.length > MAX_UNSPLIT_LENGTH ? name.search(SUFFIX_PATTERN) : -1;
  const renderText = renderRange ?? ((start: number, end: number) => name.slice(start, end));

  if (suffixIndex === -1) {
    return (
      <Text {...textProps} role={role} numberOfLines={1} ellipsizeMode="middle">
        {renderText(0, name.length)}
      </Text>
    );
  }
  return (
    <View accessible={role !== undefined} role={role} aria-label={name} style={styles.line}>
      <Text {...textProps} numberOfLines={1} style={styles.prefix}>
        {renderText(0, suffixIndex)}
      </Text>
      <Text {...textProps} style={styles.suffix}>
        {renderText(suffixIndex, name.length)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', overflow: 'hidden' },
  prefix: { flexShrink: 1 },
  suffix: { flexShrink: 0 },
});
