import {
  createContext,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';

import { useCommonTranslation } from '@/infrastructure/localization';
import { useRequiredContext } from '@/infrastructure/react/useRequiredContext';

import type { ButtonProps } from '../controls/Button';
import { Dialog, type DialogProps } from './Dialog';

type DialogTexts = Pick<DialogProps, 'title' | 'message' | 'cancelLabel'>;

interface ChoiceRequest<Value> extends DialogTexts {
  choices: readonly { value: Value; label: string; variant?: ButtonProps['variant'] }[];
}

export interface ConfirmationRequest extends DialogTexts {
  confirmLabel: string;
  isDestructive?: boolean;
}

interface DialogControls {
  /** Resolves to the chosen value, or to undefined on cancel. */
  requestChoice: <const Value>(request: ChoiceRequest<Value>) => Promise<Value | undefined>;
  confirmAction: (request: ConfirmationRequest) => Promise<boolean>;
  confirmDiscard: () => Promise<boolean>;
}

const SetDialogsContext = createContext<Dispatch<SetStateAction<DialogProps[]>> | null>(null);

/** Shows requested dialogs one at a time, in order. */
export function DialogProvider({ children }: PropsWithChildren) {
  const [[currentDialog], setDialogs] = useState<DialogProps[]>([]);
  return (
    <SetDialogsContext value={setDialogs}>
      {children}
      {currentDialog && <Dialog {...currentDialog} />}
    </SetDialogsContext>
  );
}

export function useDialog(): DialogControls {
  const t = useCommonTranslation();
  const setDialogs = useRequiredContext(SetDialogsContext, 'SetDialogsContext');

  const requestChoice = <Value,>({ choices, ...texts }: ChoiceRequest<Value>) =>
    new Promise<Value | undefined>((resolve) => {
      const closeDialog = (value: Value | undefined) => {
        setDialogs((dialogs) => dialogs.slice(1));
        resolve(value);
      };
      const buttons = choices.map(({ value, ...button }) => ({
        ...button,
        onPress: () => closeDialog(value),
      }));
      setDialogs((dialogs) => [
        ...dialogs,
        { ...texts, buttons, onCancel: () => closeDialog(undefined) },
      ]);
    });

  async function confirmAction({ confirmLabel, isDestructive, ...texts }: ConfirmationRequest) {
    const variant = isDestructive ? 'destructive' : 'primary';
    const choice = await requestChoice({
      ...texts,
      choices: [{ value: true, label: confirmLabel, variant }],
    });
    return choice ?? false;
  }

  function confirmDiscard() {
    return confirmAction({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
  }

  return { requestChoice, confirmAction, confirmDiscard };
}
