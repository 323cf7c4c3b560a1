import { View } from 'react-native';

import { getVisibleData, QueryFallbackScreen, SectionLabel, Text } from '@/components';
import { FolderContent } from '@/features/files/presentation/components/FolderContent';
import type { Submission } from '@/infrastructure/api/generated/schema';
import { spacing } from '@/infrastructure/theme';

import { useOwnSubmissionQuery } from '../../data/assignmentQueries';
import { useAssignmentsTranslation } from '../useAssignmentsTranslation';
import { useSubmitAssignment } from '../useSubmitAssignment';
import { AssignmentCard } from './AssignmentSummary';
import type { AssignmentViewProps } from './ManagerAssignmentView';
import { Receipt } from './Receipt';
import { SubmissionLayout } from './SubmissionLayout';
import { SubmitFooter } from './SubmitFooter';

export function StudentAssignmentView({ assignment, onRefresh }: AssignmentViewProps) {
  const query = useOwnSubmissionQuery(
    assignment.id,
    assignment.ownSubmission?.submissionId ?? null,
  );
  const submission = getVisibleData(query);
  if (!submission) return <QueryFallbackScreen query={query} />;
  return (
    <OwnSubmission
      assignment={assignment}
      submission={submission}
      onRefresh={() => Promise.all([query.refetch(), onRefresh()])}
    />
  );
}

function OwnSubmission({
  assignment,
  submission,
  onRefresh,
}: AssignmentViewProps & { submission: Submission }) {
  const t = useAssignmentsTranslation();
  // Above the tabs, so that opening the comments does not cancel a waiting hand-in.
  const submitControls = useSubmitAssignment(submission);

  return (
    <SubmissionLayout
      title={assignment.title}
      subtitle={assignment.spaceName}
      rootNodeId={submission.rootNodeId}
    >
      <FolderContent
        folderId={submission.rootNodeId}
        onRefresh={onRefresh}
        header={
          <>
            <Receipt submission={submission} />
            <AssignmentCard assignment={assignment} />
            <View>
              <SectionLabel>{t('work.files')}</SectionLabel>
              <Text variant="secondary" style={{ marginLeft: spacing.xs }}>
                {t('work.privacy')}
              </Text>
            </View>
          </>
        }
      />
      <SubmitFooter
        submission={submission}
        controls={submitControls}
        isClosed={assignment.closedAt !== null}
      />
    </SubmissionLayout>
  );
}
