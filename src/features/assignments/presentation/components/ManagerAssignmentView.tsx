import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  Avatar,
  Button,
  CardRow,
  EmptyState,
  Footer,
  Header,
  IconButton,
  QueryList,
  Screen,
  Text,
  useOfflineReason,
} from '@/components';
import { useOpenIn } from '@/features/offline/presentation/useOpenIn';
import { SyncBanner } from '@/features/sync/presentation/components/SyncBanner';
import type { Assignment, SubmissionSummary } from '@/infrastructure/api/generated/schema';
import { useFormatters } from '@/infrastructure/localization';

import { useRosterQuery } from '../../data/assignmentQueries';
import { ROSTER_SECTIONS, sortRosterBySection } from '../../domain/roster';
import { useAssignmentsTranslation } from '../useAssignmentsTranslation';
import { AssignmentMenuSheet } from './AssignmentMenuSheet';
import { AssignmentCard } from './AssignmentSummary';
import { StatusBadge } from './StatusBadge';

export interface AssignmentViewProps {
  assignment: Assignment;
  onRefresh: () => unknown;
}

export function ManagerAssignmentView({ assignment, onRefresh }: AssignmentViewProps) {
  const t = useAssignmentsTranslation();
  const query = useRosterQuery(assignment.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <Screen>
      <Header
        title={assignment.title}
        subtitle={assignment.spaceName}
        actions={
          <IconButton
            icon="more-vert"
            label={t('manage.menu')}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      <SyncBanner />
      <QueryList
        query={query}
        items={sortRosterBySection(query.data ?? [])}
        getKey={(entry) => entry.studentId}
        getSectionTitle={(entry) => t(`sections.${ROSTER_SECTIONS[entry.status]}`)}
        renderItem={(entry) => <RosterRow assignmentId={assignment.id} entry={entry} />}
        header={<AssignmentCard assignment={assignment} />}
        emptyState={<EmptyState icon="school" message={t('manage.noStudents')} />}
        onRefresh={onRefresh}
      />
      {Boolean(assignment.progress?.submittedCount) && <ArchiveFooter assignment={assignment} />}
      {isMenuOpen && (
        <AssignmentMenuSheet assignment={assignment} onClose={() => setIsMenuOpen(false)} />
      )}
    </Screen>
  );
}

function RosterRow({ assignmentId, entry }: { assignmentId: string; entry: SubmissionSummary }) {
  const t = useAssignmentsTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { submissionId, submittedAt } = entry;
  const draftLabel = t(submissionId ? 'manage.opened' : 'manage.notOpened');

  return (
    <CardRow
      leading={<Avatar userId={entry.studentId} name={entry.studentName} />}
      title={entry.studentName}
      subtitle={
        <>
          <StatusBadge status={entry.status} />
          <Text variant="secondary">{submittedAt ? formatDateTime(submittedAt) : draftLabel}</Text>
        </>
      }
      indicator={submissionId ? 'chevron' : undefined}
      onPress={
        submissionId
          ? () => navigation.navigate('Submission', { assignmentId, submissionId })
          : undefined
      }
    />
  );
}

function ArchiveFooter({ assignment }: { assignment: Assignment }) {
  const t = useAssignmentsTranslation();
  const { openDownload } = useOpenIn();
  const offlineReason = useOfflineReason();
  const archive = {
    url: `/assignments/${assignment.id}/archive`,
    name: `${assignment.title.replaceAll('/', '-')}.zip`,
    mimeType: 'application/zip',
  };

  return (
    <Footer>
      <Button
        variant="secondary"
        icon="folder-zip"
        label={t('manage.downloadAll')}
        isDisabled={offlineReason !== undefined}
        onPress={() => openDownload(archive)}
      />
      {offlineReason ? (
        <Text variant="secondary" align="center">
          {offlineReason}
        </Text>
      ) : null}
    </Footer>
  );
}
