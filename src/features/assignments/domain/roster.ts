import type { SubmissionStatus, SubmissionSummary } from '@/infrastructure/api/generated/schema';

export const ROSTER_SECTIONS = {
  submitted: 'submitted',
  late: 'submitted',
  returned: 'returned',
  open: 'outstanding',
  missing: 'outstanding',
} as const satisfies Record<SubmissionStatus, string>;

const SECTION_ORDER = Object.values(ROSTER_SECTIONS);

/** Puts work that awaits review first, and keeps the order within each section. */
export function sortRosterBySection(roster: readonly SubmissionSummary[]): SubmissionSummary[] {
  const getRank = ({ status }: SubmissionSummary) => SECTION_ORDER.indexOf(ROSTER_SECTIONS[status]);
  return [...roster].sort((first, second) => getRank(first) - getRank(second));
}

/** Returns the handed-in submissions in an order that returning one of them does not change. */
export function listReviewableIds(roster: readonly SubmissionSummary[]): string[] {
  return roster.flatMap(({ submissionId, submittedAt }) =>
    submissionId && submittedAt ? [submissionId] : [],
  );
}
