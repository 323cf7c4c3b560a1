import { View } from 'react-native';

import { getVisibleData, QueryFallbackScreen, SectionLabel, Text } from '@/components';
import { FolderContent } from '@/features/files/presentation/components/FolderContent';
import { spacing } from '@/infrastructure/theme';

import { useOwnSubmissionQuery } from '../../data/assignmentQueries';
import { useAssignmentsTranslation } from '../useAssignmentsTranslation';
import { AssignmentCard } from './AssignmentSummary';
import type { AssignmentViewProps } from './ManagerAssignmentView';
import { Receipt } from './Receipt';
import { SubmissionLayout } from './SubmissionLayout';
import { SubmitFooter } from './SubmitFooter';

export function StudentAssignmentView({ assignment, onRefresh }: AssignmentViewProps) {
  const t = useAssignmentsTranslation();
  const query = useOwnSubmissionQuery(
    assignment.id,
    assignment.ownSubmission?.submissionId ?? null,
  );
  const submission = getVisibleData(query);
  if (!submission) return <QueryFallbackScreen query={query} />;

  return (
    <SubmissionLayout
      title={assignment.title}
      subtitle={assignment.spaceName}
      rootNodeId={submission.rootNodeId}
    >
      <FolderContent
        folderId={submission.rootNodeId}
        onRefresh={() => Promise.all([query.refetch(), onRefresh()])}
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
      <SubmitFooter submission={submission} isClosed={assignment.closedAt !== null} />
    </SubmissionLayout>
  );
}
