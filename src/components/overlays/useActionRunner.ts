import { useDialog, type ConfirmationRequest } from './DialogProvider';
import { useSnackbar } from './SnackbarProvider';

interface ActionOptions {
  confirmation?: ConfirmationRequest;
  successMessage?: string;
}

/**
 * Returns a function that asks for confirmation, runs an action and shows its outcome in a
 * snackbar. It resolves to whether the action succeeded.
 */
export function useActionRunner() {
  const { confirmAction } = useDialog();
  const { showMessage, showError } = useSnackbar();

  return async function runAction(
    action: () => Promise<unknown>,
    { confirmation, successMessage }: ActionOptions = {},
  ): Promise<boolean> {
    if (confirmation && !(await confirmAction(confirmation))) return false;
    try {
      await action();
    } catch (error) {
      showError(error);
      return false;
    }
    if (successMessage) showMessage(successMessage);
    return true;
  };
}
