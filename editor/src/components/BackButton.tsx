import backIcon from '@material-design-icons/svg/filled/arrow_back.svg';
import { delay } from 'es-toolkit';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { commonTexts } from '@/localization/commonTexts';
import { commitPendingInput, runBackHandler } from '@/session/backNavigation';
import { sendToApp, subscribeToApp } from '@/session/bridge';
import { useEditorSession, useSessionState } from '@/session/sessionContext';
import { waitForAcknowledgement } from '@/session/sessionStore';

import { Dialog } from './Dialog';
import { IconButton } from './IconButton';

/** ProseMirror reads a finished keyboard composition after 20 ms. */
const COMPOSITION_DELAY_MS = 50;
const CLOSE_TIMEOUT_MS = 2500;

/** Closes the editor once the server has every edit. Also answers Android's Back. */
export function BackButton(): ReactNode {
  const { store } = useEditorSession();
  const hasUnsentEdits = useSessionState((state) => state.hasUnsentEdits);
  const [isConfirming, setIsConfirming] = useState(false);

  const closeEditor = async (): Promise<void> => {
    commitPendingInput();
    if (document.activeElement instanceof HTMLElement) document.activeElement.blur();
    await delay(COMPOSITION_DELAY_MS);
    if (await waitForAcknowledgement(store, CLOSE_TIMEOUT_MS)) sendToApp({ type: 'close' });
    else setIsConfirming(true);
  };

  const handleBack = useEffectEvent(() => {
    if (!runBackHandler()) void closeEditor();
  });
  useEffect(
    () =>
      subscribeToApp((message) => {
        if (message.type !== 'back') return;
        sendToApp({ type: 'backReceived' });
        handleBack();
      }),
    [],
  );

  useEffect(() => {
    if (isConfirming && !hasUnsentEdits) sendToApp({ type: 'close' });
  }, [isConfirming, hasUnsentEdits]);

  return (
    <>
      <IconButton icon={backIcon} label={commonTexts.back} onClick={closeEditor} />
      {isConfirming && (
        <Dialog
          title={commonTexts.unsentDialog.title}
          message={commonTexts.unsentDialog.message}
          cancelLabel={commonTexts.unsentDialog.stay}
          confirmLabel={commonTexts.close}
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => sendToApp({ type: 'close' })}
        />
      )}
    </>
  );
}
