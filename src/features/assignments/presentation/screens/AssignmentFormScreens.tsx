import type { StaticScreenProps } from '@react-navigation/native';

import { getVisibleData, QueryFallbackScreen } from '@/components';

import {
  useCreateAssignmentMutation,
  useUpdateAssignmentMutation,
} from '../../data/assignmentMutations';
import { useAssignmentQuery } from '../../data/assignmentQueries';
import { AssignmentForm } from '../components/AssignmentForm';

export function CreateAssignmentScreen({ route }: StaticScreenProps<{ spaceId: string }>) {
  const mutation = useCreateAssignmentMutation(route.params.spaceId);
  return <AssignmentForm mutation={mutation} />;
}

export function EditAssignmentScreen({ route }: StaticScreenProps<{ assignmentId: string }>) {
  const query = useAssignmentQuery(route.params.assignmentId);
  const mutation = useUpdateAssignmentMutation(route.params.assignmentId);
  const assignment = getVisibleData(query);
  if (!assignment) return <QueryFallbackScreen query={query} />;
  return <AssignmentForm assignment={assignment} mutation={mutation} />;
}
