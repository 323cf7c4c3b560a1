import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';

import { useServices } from '@/infrastructure/device/services';

/** While mounted, the screen stays on, in landscape and without a status bar. */
export function PresentationMode(): ReactElement {
  const { setOrientation } = useServices();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => {
    void setOrientation('landscape');
    return () => void setOrientation('default');
  }, [setOrientation]);
  return <StatusBar hidden />;
}
