import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useDialog } from '../overlays/DialogProvider';

/** Asks before the user leaves a screen whose form has unsaved changes. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const { confirmDiscard } = useDialog();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
