import { useSnackbar } from '@/components';
import { useCommonTranslation, useErrorMessage } from '@/infrastructure/localization';

import type { BatchResult } from '../data/runBatch';
import { useFilesTranslation } from './useFilesTranslation';
import { useNodeLabels } from './useNodeLabels';

type BatchReporter = (
  result: BatchResult<{ name: string }>,
  describeSuccess?: (subject: string) => string,
  onUndo?: () => void,
) => void;

/** Returns a function that tells the user which nodes an action changed, and why others failed. */
export function useBatchReport(): BatchReporter {
  const t = useFilesTranslation();
  const tCommon = useCommonTranslation();
  const getErrorMessage = useErrorMessage();
  const { getSubject } = useNodeLabels();
  const { showMessage } = useSnackbar();

  return ({ succeeded, failed, error }, describeSuccess, onUndo) => {
    const hasSuccess = succeeded.length > 0;
    const message = [
      hasSuccess && describeSuccess?.(getSubject(succeeded)),
      failed.length > 0 &&
        t('results.failed', { subject: getSubject(failed), reason: getErrorMessage(error) }),
    ]
      .filter(Boolean)
      .join('\n');
    const undoAction =
      hasSuccess && onUndo ? { label: tCommon('undo'), onPress: onUndo } : undefined;
    if (message) showMessage(message, undoAction);
  };
}
