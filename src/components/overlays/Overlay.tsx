import { Portal } from '@gorhom/portal';
import { useEffect, useId, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { useBackHandler } from './useBackHandler';

/** The ids of the open overlays, bottom first. */
const useOverlayStack = create<{ ids: string[] }>(() => ({ ids: [] }));

export function useHasOverlay(): boolean {
  return useOverlayStack(({ ids }) => ids.length > 0);
}

interface OverlayProps extends PropsWithChildren {
  label: string;
  onRequestClose: () => void;
}

/**
 * Draws a sheet or dialog above the navigator. A native `Modal` is not used, because iOS cannot
 * present the document picker or a second modal while one is being dismissed.
 */
export function Overlay({ label, onRequestClose, children }: OverlayProps) {
  const id = useId();
  const isOnTop = useOverlayStack(({ ids }) => !ids.includes(id) || ids.at(-1) === id);
  useBackHandler(onRequestClose, isOnTop);

  useEffect(() => {
    Keyboard.dismiss();
    useOverlayStack.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useOverlayStack.setState(({ ids }) => ({ ids: ids.filter((openId) => openId !== id) }));
  }, [id]);

  return (
    <Portal>
      <View
        key={id}
        role="dialog"
        aria-label={label}
        aria-hidden={!isOnTop}
        onAccessibilityEscape={onRequestClose}
        style={styles.overlay}
      >
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
