import type { PropsWithChildren } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { createStyleHook, spacing } from '@/infrastructure/theme';

import { useContentInsets } from './useContentInsets';
import { usePullToRefresh } from './usePullToRefresh';

/** Leaves room for a field's error message and a `Footer` above the keyboard. */
const KEYBOARD_OFFSET = 110;

export function Screen({ children }: PropsWithChildren) {
  const styles = useStyles();
  return <View style={styles.screen}>{children}</View>;
}

/** The scrolling body of a screen. It keeps the focused field above the keyboard. */
export function ScrollContent({
  children,
  onRefresh,
}: PropsWithChildren<{ onRefresh?: () => unknown }>) {
  const styles = useStyles();
  const insets = useContentInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      contentContainerStyle={[styles.content, insets]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** A bar for the main action at the bottom of a screen. It moves up with the keyboard. */
export function Footer({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useContentInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.paddingBottom - spacing.md }}>
      <View style={[styles.footer, insets]}>{children}</View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
