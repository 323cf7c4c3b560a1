import { Text } from 'react-native';

import type { Snippet } from '@/infrastructure/api/generated/schema';
import { createStyleHook, fontFamilies, getTintColor } from '@/infrastructure/theme';

import { splitTextSegments } from '../../domain/textSegments';

/** Goes inside a `Text`, whose size and colour it inherits. */
export function HighlightedText({ text, highlights }: Snippet) {
  const styles = useStyles();
  return splitTextSegments(text, highlights).map((segment, index) => (
    <Text key={index} style={segment.isHighlighted && styles.highlight}>
      {segment.text}
    </Text>
  ));
}

const useStyles = createStyleHook((colors) => ({
  highlight: { fontFamily: fontFamilies.bold, backgroundColor: getTintColor(colors.accent, 0.28) },
}));
