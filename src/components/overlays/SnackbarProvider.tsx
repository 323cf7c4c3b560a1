import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useErrorMessage } from '@/infrastructure/localization';
import { useRequiredContext } from '@/infrastructure/react/useRequiredContext';
import { colorSchemes, radii, sizes, spacing } from '@/infrastructure/theme';

import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { useHasOverlay } from './Overlay';

const MESSAGE_DURATION_MS = 5000;
const ACTION_DURATION_MS = 10_000;
/** Clears the tab bar with its raised button. */
const BOTTOM_OFFSET = 104;

interface SnackbarAction {
  label: string;
  onPress: () => void;
}

interface SnackbarContent {
  message: string;
  action?: SnackbarAction;
}

interface SnackbarControls {
  showMessage: (message: string, action?: SnackbarAction) => void;
  showError: (error: unknown) => void;
}

const SetSnackbarContext = createContext<((content: SnackbarContent) => void) | null>(null);

export function SnackbarProvider({ children }: PropsWithChildren) {
  const [content, setContent] = useState<SnackbarContent | null>(null);

  useEffect(() => {
    if (!content) return;
    AccessibilityInfo.announceForAccessibility(content.message);
    const duration = content.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timeout = setTimeout(() => setContent(null), duration);
    return () => clearTimeout(timeout);
  }, [content]);

  return (
    <SetSnackbarContext value={setContent}>
      {children}
      {content && <Snackbar {...content} onClose={() => setContent(null)} />}
    </SetSnackbarContext>
  );
}

export function useSnackbar(): SnackbarControls {
  const getErrorMessage = useErrorMessage();
  const setContent = useRequiredContext(SetSnackbarContext, 'SetSnackbarContext');
  return {
    showMessage: (message, action) => setContent({ message, action }),
    showError: (error) => setContent({ message: getErrorMessage(error) }),
  };
}

function Snackbar({ message, action, onClose }: SnackbarContent & { onClose: () => void }) {
  const safeArea = useSafeAreaInsets();
  // At the bottom it would cover the buttons of an open sheet.
  const isAtTop = useHasOverlay();
  const position = isAtTop
    ? { top: safeArea.top + spacing.sm }
    : { bottom: safeArea.bottom + BOTTOM_OFFSET };

  function runAction() {
    onClose();
    action?.onPress();
  }

  return (
    <View style={[styles.container, position]}>
      <KeyboardStickyView
        enabled={!isAtTop}
        style={[styles.snackbar, { pointerEvents: action ? 'auto' : 'none' }]}
      >
        <Text role="alert" variant="label" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={runAction} style={styles.action}>
            <Text variant="label" weight="semibold" color="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    width: '100%',
    maxWidth: 528,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colorSchemes.light.primary,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)',
  },
  message: { flex: 1, paddingVertical: 14, color: colorSchemes.light.onPrimary },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
});
