import { noop } from 'es-toolkit';
import { useLayoutEffect, type RefObject } from 'react';

import { useEditorSession } from '@/session/sessionContext';

/** Shows the dialog on the whole screen while the component is mounted. */
export function useFullScreen(dialogRef: RefObject<HTMLDialogElement | null>): void {
  const { setPresenting } = useEditorSession();
  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    // With the focus on the first button, Space would end the show.
    dialog?.focus();
    setPresenting(true);
    // A public link has no app around it. If the browser refuses, the show fills the page.
    if (!window.ReactNativeWebView && document.fullscreenEnabled) {
      dialog?.firstElementChild?.requestFullscreen().catch(noop);
    }
    return () => {
      dialog?.close();
      setPresenting(false);
    };
  }, [dialogRef, setPresenting]);
}
