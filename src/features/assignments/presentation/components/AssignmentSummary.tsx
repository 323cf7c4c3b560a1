import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, CardRow, IconTile, ProgressBar, Text } from '@/components';
import type { Assignment, AssignmentProgress } from '@/infrastructure/api/generated/schema';
import { useFormatters } from '@/infrastructure/localization';
import { fileTypeTints, spacing } from '@/infrastructure/theme';

import { useAssignmentsTranslation } from '../useAssignmentsTranslation';
import { StatusBadge } from './StatusBadge';

interface AssignmentProps {
  assignment: Assignment;
}

export function AssignmentRow({
  assignment,
  showsSpace,
}: AssignmentProps & { showsSpace?: boolean }) {
  const navigation = useNavigation();
  const tint = assignment.closedAt ? fileTypeTints.other : fileTypeTints.presentation;
  return (
    <CardRow
      leading={<IconTile icon="assignment" tint={tint} />}
      title={assignment.title}
      subtitle={showsSpace && assignment.spaceName}
      indicator="chevron"
      onPress={() => navigation.navigate('Assignment', { assignmentId: assignment.id })}
    >
      <DueLine assignment={assignment} />
      {assignment.progress && <SubmissionProgress {...assignment.progress} />}
    </CardRow>
  );
}

export function AssignmentCard({ assignment }: AssignmentProps) {
  const { title, instructions, templateName, progress } = assignment;
  return (
    <Card>
      <View style={styles.group}>
        <Text variant="rowTitle">{title}</Text>
        <DueLine assignment={assignment} />
      </View>
      {instructions ? <Text selectable>{instructions}</Text> : null}
      {progress && templateName ? (
        <View style={styles.badgeLine}>
          <Badge icon="file-copy" label={templateName} />
        </View>
      ) : null}
      {progress && <SubmissionProgress {...progress} />}
    </Card>
  );
}

function DueLine({ assignment }: AssignmentProps) {
  const t = useAssignmentsTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <View style={styles.badgeLine}>
      <Text variant="secondary">{t('due', { time: formatDateTime(assignment.dueAt) })}</Text>
      {assignment.ownSubmission && <StatusBadge status={assignment.ownSubmission.status} />}
      {assignment.closedAt ? <Badge icon="lock" label={t('closed')} /> : null}
    </View>
  );
}

function SubmissionProgress({ submittedCount, studentCount }: AssignmentProgress) {
  const t = useAssignmentsTranslation();
  return (
    <View style={[styles.group, styles.progress]}>
      <Text variant="secondary">
        {t('progress', { submitted: submittedCount, total: studentCount })}
      </Text>
      <ProgressBar
        fraction={submittedCount / studentCount}
        label={t('progressLabel')}
        color="success"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  progress: { paddingBottom: spacing.xs },
  badgeLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
});
