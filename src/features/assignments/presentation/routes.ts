export type AssignmentsParamList = { Assignment: { assignmentId: string } };

export const assignmentsScreens = {};
