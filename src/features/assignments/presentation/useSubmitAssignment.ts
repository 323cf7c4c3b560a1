import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useActionRunner, useDialog } from '@/components';
import { useChildrenQuery } from '@/features/files/data/nodeQueries';
import type { Submission } from '@/infrastructure/api/generated/schema';

import { useSubmissionMutation } from '../data/assignmentMutations';
import { useUnsentChangeCount } from '../data/useUnsentChangeCount';
import { useAssignmentsTranslation } from './useAssignmentsTranslation';

export type SubmitControls = ReturnType<typeof useSubmitAssignment>;

/** Hands in as soon as the server has every change to the submission. */
export function useSubmitAssignment({ id, rootNodeId }: Submission) {
  const t = useAssignmentsTranslation();
  const navigation = useNavigation();
  const runAction = useActionRunner();
  const { confirmAction } = useDialog();
  const mutation = useSubmissionMutation('submit');
  const unsentCount = useUnsentChangeCount(rootNodeId);
  const isEmpty = useChildrenQuery(rootNodeId).data?.length === 0;
  const [isRequested, setIsRequested] = useState(false);
  const isWaiting = isRequested && unsentCount > 0;
  const isSending = isRequested && unsentCount === 0;

  const sendSubmission = useEffectEvent(() =>
    runAction(() => mutation.mutateAsync(id), { successMessage: t('work.submitted') }),
  );
  useEffect(() => {
    if (isSending) void sendSubmission().then(() => setIsRequested(false));
  }, [isSending]);

  usePreventRemove(isWaiting, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t('work.leaveTitle'),
      message: t('work.leaveMessage'),
      confirmLabel: t('work.leave'),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  function confirmEmptySubmission() {
    return confirmAction({
      title: t('work.emptyTitle'),
      message: t('work.emptyMessage'),
      confirmLabel: t('work.submit'),
    });
  }

  return {
    unsentCount,
    isWaiting,
    isSending,
    submitAssignment: async () => setIsRequested(!isEmpty || (await confirmEmptySubmission())),
    cancelWaiting: () => setIsRequested(false),
  };
}
