import type { StaticScreenProps } from '@react-navigation/native';

import { getVisibleData, Header, QueryFallbackScreen, Screen, ScrollContent } from '@/components';

import { useAssignmentQuery } from '../../data/assignmentQueries';
import { AssignmentCard } from '../components/AssignmentSummary';
import { ManagerAssignmentView } from '../components/ManagerAssignmentView';
import { StudentAssignmentView } from '../components/StudentAssignmentView';

export function AssignmentScreen({ route }: StaticScreenProps<{ assignmentId: string }>) {
  const query = useAssignmentQuery(route.params.assignmentId);
  const assignment = getVisibleData(query);
  if (!assignment) return <QueryFallbackScreen query={query} />;
  if (assignment.progress)
    return <ManagerAssignmentView assignment={assignment} onRefresh={query.refetch} />;

  const { ownSubmission, closedAt } = assignment;
  if (ownSubmission && (ownSubmission.submissionId || !closedAt)) {
    return <StudentAssignmentView assignment={assignment} onRefresh={query.refetch} />;
  }
  return (
    <Screen>
      <Header title={assignment.title} subtitle={assignment.spaceName} />
      <ScrollContent onRefresh={query.refetch}>
        <AssignmentCard assignment={assignment} />
      </ScrollContent>
    </Screen>
  );
}
