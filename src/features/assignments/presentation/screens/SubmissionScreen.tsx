import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import {
  Banner,
  Button,
  EmptyState,
  Footer,
  getVisibleData,
  IconButton,
  List,
  QueryFallbackScreen,
  useActionRunner,
} from '@/components';
import { FolderContent } from '@/features/files/presentation/components/FolderContent';
import { useIsOnline } from '@/infrastructure/api/connectivity';
import type { Submission } from '@/infrastructure/api/generated/schema';

import { useSubmissionMutation } from '../../data/assignmentMutations';
import { useRosterQuery, useSubmissionQuery } from '../../data/assignmentQueries';
import { listReviewableIds } from '../../domain/roster';
import { Receipt } from '../components/Receipt';
import { SubmissionLayout } from '../components/SubmissionLayout';
import { SubmittedFileRow } from '../components/SubmittedFileRow';
import { useAssignmentsTranslation } from '../useAssignmentsTranslation';

export type SubmissionParams = { assignmentId: string; submissionId: string };

/** One student's work as a manager reviews it. */
export function SubmissionScreen({ route }: StaticScreenProps<SubmissionParams>) {
  const t = useAssignmentsTranslation();
  const [currentId, setCurrentId] = useState(route.params.submissionId);
  const query = useSubmissionQuery(currentId);
  const reviewableIds = listReviewableIds(useRosterQuery(route.params.assignmentId).data ?? []);
  const submission = getVisibleData(query);
  if (!submission) return <QueryFallbackScreen query={query} />;

  const index = reviewableIds.indexOf(submission.id);
  const steps = [
    { icon: 'chevron-left', label: t('review.previous'), submissionId: reviewableIds[index - 1] },
    { icon: 'chevron-right', label: t('review.next'), submissionId: reviewableIds[index + 1] },
  ] as const;

  return (
    <SubmissionLayout
      title={submission.studentName}
      subtitle={
        index >= 0
          ? t('review.position', { position: index + 1, total: reviewableIds.length })
          : undefined
      }
      actions={steps.map(({ icon, label, submissionId }) => (
        <IconButton
          key={icon}
          icon={icon}
          label={label}
          isDisabled={!submissionId}
          onPress={() => setCurrentId(submissionId ?? currentId)}
        />
      ))}
      rootNodeId={submission.rootNodeId}
    >
      {submission.state === 'draft' ? (
        <FolderContent
          folderId={submission.rootNodeId}
          header={<Banner isInline message={t('review.draft')} />}
        />
      ) : (
        <List
          items={submission.files}
          getKey={(file) => file.nodeId}
          renderItem={(file) => <SubmittedFileRow file={file} />}
          header={<Receipt submission={submission} />}
          emptyState={<EmptyState icon="folder-off" message={t('review.noFiles')} />}
          onRefresh={query.refetch}
        />
      )}
      {submission.state === 'submitted' && <ReturnFooter submission={submission} />}
    </SubmissionLayout>
  );
}

function ReturnFooter({ submission }: { submission: Submission }) {
  const t = useAssignmentsTranslation();
  const runAction = useActionRunner();
  const isOnline = useIsOnline();
  const mutation = useSubmissionMutation('return');
  const successMessage = t('review.returned', { name: submission.studentName });

  return (
    <Footer>
      <Button
        icon="assignment-return"
        label={t('review.return')}
        isDisabled={!isOnline}
        isLoading={mutation.isPending}
        onPress={() => runAction(() => mutation.mutateAsync(submission.id), { successMessage })}
      />
    </Footer>
  );
}
