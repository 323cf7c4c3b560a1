import { PortalHost, PortalProvider } from '@gorhom/portal';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { DialogProvider } from './DialogProvider';
import { useHasOverlay } from './Overlay';
import { SnackbarProvider } from './SnackbarProvider';

/** Hosts sheets, dialogs and the snackbar. Their content sees the contexts above this provider. */
export function OverlayProvider({ children }: PropsWithChildren) {
  const hasOverlay = useHasOverlay();
  return (
    <PortalProvider shouldAddRootHost={false}>
      <SnackbarProvider>
        <DialogProvider>
          <View aria-hidden={hasOverlay} collapsable={false} style={styles.content}>
            {children}
          </View>
          <PortalHost name="root" />
        </DialogProvider>
      </SnackbarProvider>
    </PortalProvider>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
