import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, SectionLabel } from '@/components';
import { spacing } from '@/infrastructure/theme';

import { useOpenAssignmentsQuery } from '../../data/assignmentQueries';
import { useAssignmentsTranslation } from '../useAssignmentsTranslation';
import { AssignmentRow } from './AssignmentSummary';

const COLLAPSED_ROW_COUNT = 3;

/** What the student has yet to hand in, by due date. Renders nothing if there is none. */
export function OpenAssignments() {
  const t = useAssignmentsTranslation();
  const { data: assignments = [] } = useOpenAssignmentsQuery();
  const [isExpanded, setIsExpanded] = useState(false);
  if (assignments.length === 0) return null;

  const visibleAssignments = isExpanded ? assignments : assignments.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <View style={styles.section}>
      <SectionLabel>{t('openAssignments')}</SectionLabel>
      {visibleAssignments.map((assignment) => (
        <AssignmentRow key={assignment.id} assignment={assignment} showsSpace />
      ))}
      {visibleAssignments.length < assignments.length && (
        <Button
          variant="text"
          label={t('showAll', { count: assignments.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
