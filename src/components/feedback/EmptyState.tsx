import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/infrastructure/theme';

import type { IconName } from '../content/Icon';
import { IconTile } from '../content/IconTile';
import { Text } from '../content/Text';
import { Button, type ButtonProps } from '../controls/Button';

interface EmptyStateProps {
  icon: IconName;
  tint?: string;
  title?: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, tint, title, message, action }: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tint={tint ?? colors.accent} size={96} isRound />
      <View style={styles.texts}>
        {title ? (
          <Text role="heading" variant="header" align="center">
            {title}
          </Text>
        ) : null}
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </View>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  texts: { gap: spacing.xs, width: '100%', maxWidth: 300 },
  action: { minWidth: 200, paddingHorizontal: spacing.xl },
});
