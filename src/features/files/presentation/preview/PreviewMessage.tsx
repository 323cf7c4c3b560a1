import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { spacing } from '@/infrastructure/theme';

import { FileIcon } from '../components/FileIcon';

interface PreviewMessageProps extends PropsWithChildren {
  fileName: string;
  message: string;
}

/** Stands in for a preview that is loading or cannot be shown. */
export function PreviewMessage({ fileName, message, children }: PreviewMessageProps) {
  return (
    <View style={styles.container}>
      <FileIcon name={fileName} size={72} />
      <Text variant="label" weight="regular" color="secondaryText" align="center">
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: 320,
    padding: spacing.xl,
  },
});
