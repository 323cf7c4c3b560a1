import { useNavigation } from '@react-navigation/native';

import { ActionSheet, useActionRunner, useOfflineReason, type SheetAction } from '@/components';
import type { Assignment } from '@/infrastructure/api/generated/schema';

import {
  useDeleteAssignmentMutation,
  useUpdateAssignmentMutation,
} from '../../data/assignmentMutations';
import { useAssignmentsTranslation } from '../useAssignmentsTranslation';

interface AssignmentMenuSheetProps {
  assignment: Assignment;
  onClose: () => void;
}

export function AssignmentMenuSheet({ assignment, onClose }: AssignmentMenuSheetProps) {
  const t = useAssignmentsTranslation();
  const navigation = useNavigation();
  const runAction = useActionRunner();
  const disabledReason = useOfflineReason();
  const updateMutation = useUpdateAssignmentMutation(assignment.id);
  const deleteMutation = useDeleteAssignmentMutation();

  function editAssignment() {
    navigation.navigate('EditAssignment', { assignmentId: assignment.id });
  }

  function closeAssignment() {
    return runAction(() => updateMutation.mutateAsync({ closed: true }), {
      confirmation: {
        title: t('manage.closeTitle'),
        message: t('manage.closeMessage'),
        confirmLabel: t('manage.close'),
      },
      successMessage: t('manage.closed'),
    });
  }

  function reopenAssignment() {
    return runAction(() => updateMutation.mutateAsync({ closed: false }), {
      successMessage: t('manage.reopened'),
    });
  }

  async function deleteAssignment() {
    const isDeleted = await runAction(() => deleteMutation.mutateAsync(assignment.id), {
      confirmation: {
        title: t('manage.deleteTitle', { title: assignment.title }),
        message: t('manage.deleteMessage'),
        confirmLabel: t('manage.deleteLabel'),
        isDestructive: true,
      },
      successMessage: t('manage.deleted'),
    });
    if (isDeleted) navigation.goBack();
  }

  const actions: SheetAction[] = [
    { label: t('edit'), icon: 'edit', onPress: editAssignment },
    assignment.closedAt
      ? { label: t('manage.reopen'), icon: 'lock-open', onPress: reopenAssignment }
      : { label: t('manage.close'), icon: 'lock', onPress: closeAssignment },
    { label: t('manage.delete'), icon: 'delete', isDestructive: true, onPress: deleteAssignment },
  ];

  return (
    <ActionSheet
      title={assignment.title}
      actions={actions.map((action) => ({ ...action, disabledReason }))}
      onClose={onClose}
    />
  );
}
