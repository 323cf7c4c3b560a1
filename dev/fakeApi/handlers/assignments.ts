import { addDays } from 'date-fns/addDays';

import type {
  Assignment,
  Submission,
  SubmissionSummary,
  User,
} from '@/infrastructure/api/generated/schema';

import { FakeApiError, type FakeServer } from '../FakeServer';
import type { FakeState } from '../FakeState';

type Student = Pick<User, 'id' | 'displayName'>;

const EMPTY_ZIP = new TextEncoder().encode('PK\x05\x06'.padEnd(22, '\0'));
const DRAFT_FIELDS = {
  state: 'draft',
  status: 'open',
  submittedAt: null,
  returnedAt: null,
  files: [],
} satisfies Partial<Submission>;

function getItem<Item>(items: Map<string, Item>, id: string): Item {
  const item = items.get(id);
  if (!item) throw new FakeApiError(404, 'not_found');
  return item;
}

/** Every assignment is set by the teacher for `students`. */
class FakeAssignments {
  readonly assignments = new Map<string, Assignment>();
  readonly submissions = new Map<string, Submission>();
  readonly students: Student[];

  constructor(private readonly state: FakeState) {
    this.students = [state.users.student];
  }

  addAssignment(fields: Partial<Assignment> & Pick<Assignment, 'title'>): Assignment {
    const assignment = {
      id: this.state.createId(),
      spaceId: this.state.createId(),
      spaceName: 'Mathematik 8b',
      instructions: '',
      dueAt: addDays(new Date(), 3).toISOString(),
      templateName: null,
      createdAt: new Date().toISOString(),
      closedAt: null,
      progress: null,
      ownSubmission: null,
      ...fields,
    };
    this.assignments.set(assignment.id, assignment);
    return assignment;
  }

  addStudent(displayName: string): Student {
    const student = { id: this.state.createId(), displayName };
    this.students.push(student);
    return student;
  }

  openSubmission(assignment: Assignment, student: Student = this.state.users.student): Submission {
    const existingSubmission = this.findSubmission(assignment, student);
    if (existingSubmission) return existingSubmission;

    const owner = { ownerId: student.id, ownerName: student.displayName };
    const root = this.state.addNode({
      ...owner,
      name: assignment.title,
      kind: 'folder',
      parentId: null,
    });
    if (assignment.templateName)
      this.state.addNode({ name: assignment.templateName, parentId: root.id });
    const submission: Submission = {
      id: this.state.createId(),
      assignmentId: assignment.id,
      studentId: student.id,
      studentName: student.displayName,
      rootNodeId: root.id,
      ...DRAFT_FIELDS,
    };
    this.submissions.set(submission.id, submission);
    return submission;
  }

  submitWork(submission: Submission): Submission {
    const files = this.state.listChildren(submission.rootNodeId).map((node) => ({
      ...node,
      nodeId: node.id,
      relativePath: node.name,
      versionNumber: 1,
      isSuperseded: false,
    }));
    const submittedAt = new Date().toISOString();
    return Object.assign(submission, {
      state: 'submitted',
      status: 'submitted',
      submittedAt,
      files,
    });
  }

  addSampleContent(): void {
    const spaceId = [...this.state.nodes.values()].find((node) => node.spaceId)?.spaceId;
    const assignment = this.addAssignment({
      ...(spaceId && { spaceId }),
      title: 'Übungsblatt 7',
      instructions: 'Bearbeite die Aufgaben 1 bis 4.',
      templateName: 'Übungsblatt 7.txt',
    });
    this.submitWork(this.openSubmission(assignment, this.addStudent('Noah Fischer')));
  }

  describeAssignment(assignment: Assignment, user: User): Assignment {
    const roster = this.listRoster(assignment);
    const ownSubmission = roster.find((entry) => entry.studentId === user.id);
    if (ownSubmission) return { ...assignment, ownSubmission };
    const submittedCount = roster.filter((entry) => entry.submittedAt).length;
    return { ...assignment, progress: { studentCount: roster.length, submittedCount } };
  }

  listRoster(assignment: Assignment): SubmissionSummary[] {
    return this.students.map((student) => {
      const submission = this.findSubmission(assignment, student);
      return {
        submissionId: submission?.id ?? null,
        studentId: student.id,
        studentName: student.displayName,
        status: submission?.status ?? 'open',
        submittedAt: submission?.submittedAt ?? null,
      };
    });
  }

  private findSubmission(assignment: Assignment, student: Student): Submission | undefined {
    return [...this.submissions.values()].find(
      ({ assignmentId, studentId }) => assignmentId === assignment.id && studentId === student.id,
    );
  }
}

export function registerAssignmentHandlers(server: FakeServer, state: FakeState) {
  const fake = new FakeAssignments(state);
  const { assignments } = fake;
  const listAssignments = (user: User) =>
    [...assignments.values()].map((assignment) => fake.describeAssignment(assignment, user));

  server.handle('get', '/assignments', ({ user }) => ({
    items: listAssignments(user).filter(({ ownSubmission }) => ownSubmission?.status === 'open'),
    nextCursor: null,
  }));
  server.handle('get', '/spaces/{id}/assignments', ({ params, user }) => ({
    items: listAssignments(user).filter(({ spaceId }) => spaceId === params.id),
    nextCursor: null,
  }));
  server.handle('post', '/spaces/{id}/assignments', ({ params, body }) =>
    fake.addAssignment({
      ...body,
      spaceId: params.id,
      instructions: body.instructions ?? '',
      templateName: body.templateNodeId ? state.getNode(body.templateNodeId).name : null,
    }),
  );
  server.handle('get', '/assignments/{id}', ({ params, user }) =>
    fake.describeAssignment(getItem(assignments, params.id), user),
  );
  server.handle('patch', '/assignments/{id}', ({ params, body: { closed, ...changes } }) => {
    const assignment = getItem(assignments, params.id);
    if (closed !== undefined) assignment.closedAt = closed ? new Date().toISOString() : null;
    return Object.assign(assignment, changes);
  });
  server.handle('delete', '/assignments/{id}', ({ params }) => {
    assignments.delete(params.id);
  });
  registerSubmissionHandlers(server, fake);
  return fake;
}

function registerSubmissionHandlers(server: FakeServer, fake: FakeAssignments): void {
  const { assignments, submissions } = fake;

  server.handle('get', '/assignments/{id}/submissions', ({ params }) => ({
    items: fake.listRoster(getItem(assignments, params.id)),
    nextCursor: null,
  }));
  server.handle('get', '/assignments/{id}/archive', () => EMPTY_ZIP);
  server.handle('put', '/assignments/{id}/submission', ({ params, user }) =>
    fake.openSubmission(getItem(assignments, params.id), user),
  );
  server.handle('get', '/submissions/{id}', ({ params }) => getItem(submissions, params.id));
  server.handle('post', '/submissions/{id}/submit', ({ params }) =>
    fake.submitWork(getItem(submissions, params.id)),
  );
  server.handle('post', '/submissions/{id}/withdraw', ({ params }) =>
    Object.assign(getItem(submissions, params.id), DRAFT_FIELDS),
  );
  server.handle('post', '/submissions/{id}/return', ({ params }) =>
    Object.assign(getItem(submissions, params.id), {
      state: 'returned',
      status: 'returned',
      returnedAt: new Date().toISOString(),
    }),
  );
}
