import { CreateAssignmentScreen, EditAssignmentScreen } from './screens/AssignmentFormScreens';
import { AssignmentScreen } from './screens/AssignmentScreen';
import { SubmissionScreen, type SubmissionParams } from './screens/SubmissionScreen';

export type AssignmentsParamList = {
  Assignment: { assignmentId: string };
  CreateAssignment: { spaceId: string };
  EditAssignment: { assignmentId: string };
  Submission: SubmissionParams;
};

export const assignmentsScreens = {
  Assignment: AssignmentScreen,
  CreateAssignment: CreateAssignmentScreen,
  EditAssignment: EditAssignmentScreen,
  Submission: SubmissionScreen,
};
