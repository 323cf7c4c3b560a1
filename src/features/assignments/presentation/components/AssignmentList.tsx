import { useNavigation } from '@react-navigation/native';

import { Button, EmptyState, QueryList, type ButtonProps } from '@/components';

import { useSpaceAssignmentsQuery } from '../../data/assignmentQueries';
import { useAssignmentsTranslation } from '../useAssignmentsTranslation';
import { AssignmentRow } from './AssignmentSummary';

export function AssignmentList({ spaceId, canManage }: { spaceId: string; canManage: boolean }) {
  const t = useAssignmentsTranslation();
  const navigation = useNavigation();
  const query = useSpaceAssignmentsQuery(spaceId);
  const assignments = query.data ?? [];
  const createAction: ButtonProps = {
    label: t('create'),
    icon: 'add',
    onPress: () => navigation.navigate('CreateAssignment', { spaceId }),
  };

  return (
    <QueryList
      query={query}
      items={assignments}
      getKey={(assignment) => assignment.id}
      getSectionTitle={(assignment) => t(assignment.closedAt ? 'closed' : 'current')}
      renderItem={(assignment) => <AssignmentRow assignment={assignment} />}
      header={canManage && assignments.length > 0 && <Button variant="dashed" {...createAction} />}
      emptyState={
        <EmptyState
          icon="assignment"
          title={t('empty.title')}
          message={t(canManage ? 'empty.manager' : 'empty.student')}
          action={canManage ? createAction : undefined}
        />
      }
    />
  );
}
