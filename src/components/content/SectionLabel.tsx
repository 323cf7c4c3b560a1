import { StyleSheet } from 'react-native';

import { spacing } from '@/infrastructure/theme';

import { Text } from './Text';

export function SectionLabel({ children }: { children: string }) {
  return (
    <Text role="heading" variant="secondary" weight="semibold" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {
    marginTop: spacing.sm,
    marginHorizontal: spacing.xs,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
});
