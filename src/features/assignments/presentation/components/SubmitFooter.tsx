import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Footer, Text, useActionRunner } from '@/components';
import { CreateSheet } from '@/features/files/presentation/components/CreateSheet';
import { useIsOnline } from '@/infrastructure/api/connectivity';
import type { Submission } from '@/infrastructure/api/generated/schema';
import { useCommonTranslation } from '@/infrastructure/localization';
import { spacing } from '@/infrastructure/theme';

import { useSubmissionMutation } from '../../data/assignmentMutations';
import { useAssignmentsTranslation } from '../useAssignmentsTranslation';
import type { SubmitControls } from '../useSubmitAssignment';

interface SubmissionProps {
  submission: Submission;
}

interface DraftProps extends SubmissionProps {
  controls: SubmitControls;
}

export function SubmitFooter({
  submission,
  controls,
  isClosed,
}: DraftProps & { isClosed: boolean }) {
  const t = useAssignmentsTranslation();
  const Actions = submission.state === 'submitted' ? WithdrawButton : DraftActions;
  return (
    <Footer>
      {isClosed ? (
        <Banner isInline tone="neutral" icon="lock" message={t('work.closed')} />
      ) : (
        <Actions submission={submission} controls={controls} />
      )}
    </Footer>
  );
}

function DraftActions({ submission, controls }: DraftProps) {
  const t = useAssignmentsTranslation();
  const tCommon = useCommonTranslation();
  const isOnline = useIsOnline();
  const [isCreateSheetOpen, setIsCreateSheetOpen] = useState(false);
  const { unsentCount, isWaiting, isSending, submitAssignment, cancelWaiting } = controls;

  if (isWaiting) {
    return (
      <Banner
        isInline
        icon="hourglass-top"
        message={t('work.waiting', { count: unsentCount })}
        action={{ label: tCommon('cancel'), onPress: cancelWaiting }}
      />
    );
  }
  return (
    <>
      {!isOnline && (
        <Text variant="secondary" align="center">
          {t('work.offline')}
        </Text>
      )}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="add"
          label={t('work.add')}
          isDisabled={isSending}
          onPress={() => setIsCreateSheetOpen(true)}
          style={styles.button}
        />
        <Button
          icon="send"
          label={t(submission.state === 'returned' ? 'work.submitAgain' : 'work.submit')}
          isDisabled={!isOnline}
          isLoading={isSending}
          onPress={submitAssignment}
          style={styles.button}
        />
      </View>
      {isCreateSheetOpen && (
        <CreateSheet folderId={submission.rootNodeId} onClose={() => setIsCreateSheetOpen(false)} />
      )}
    </>
  );
}

function WithdrawButton({ submission }: SubmissionProps) {
  const t = useAssignmentsTranslation();
  const runAction = useActionRunner();
  const isOnline = useIsOnline();
  const mutation = useSubmissionMutation('withdraw');

  function withdrawSubmission() {
    return runAction(() => mutation.mutateAsync(submission.id), {
      confirmation: {
        title: t('work.withdrawTitle'),
        message: t('work.withdrawMessage'),
        confirmLabel: t('work.withdrawLabel'),
      },
      successMessage: t('work.withdrawn'),
    });
  }

  return (
    <Button
      variant="secondary"
      icon="undo"
      label={t('work.withdraw')}
      isDisabled={!isOnline}
      isLoading={mutation.isPending}
      onPress={withdrawSubmission}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1 },
});
