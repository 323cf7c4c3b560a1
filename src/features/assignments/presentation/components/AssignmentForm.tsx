import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Controller } from 'react-hook-form';

import {
  Button,
  Card,
  DateField,
  Footer,
  FormError,
  GroupedCard,
  Header,
  Screen,
  ScrollContent,
  SectionLabel,
  TextField,
  useDiscardConfirmation,
  useSnackbar,
} from '@/components';
import type { Assignment, AssignmentCreation } from '@/infrastructure/api/generated/schema';
import { useCommonTranslation } from '@/infrastructure/localization';

import { useAssignmentForm } from '../useAssignmentForm';
import { useAssignmentsTranslation } from '../useAssignmentsTranslation';
import { TemplatePicker } from './TemplatePicker';

interface AssignmentFormProps {
  /** Undefined for a new assignment. */
  assignment?: Assignment;
  mutation: {
    mutate: (values: AssignmentCreation) => void;
    isPending: boolean;
    isSuccess: boolean;
    error: unknown;
  };
}

export function AssignmentForm({ assignment, mutation }: AssignmentFormProps) {
  const t = useAssignmentsTranslation();
  const tCommon = useCommonTranslation();
  const navigation = useNavigation();
  const { showMessage } = useSnackbar();
  const { control, handleSubmit, formState } = useAssignmentForm(assignment);

  useDiscardConfirmation(formState.isDirty && !mutation.isSuccess);
  // Leaving waits for the render that lifts the discard confirmation.
  const closeForm = useEffectEvent(() => {
    showMessage(t(assignment ? 'form.saved' : 'form.created'));
    navigation.goBack();
  });
  useEffect(() => {
    if (mutation.isSuccess) closeForm();
  }, [mutation.isSuccess]);

  const saveAssignment = handleSubmit(({ dueAt, template, ...texts }) =>
    mutation.mutate({
      ...texts,
      dueAt: dueAt.toISOString(),
      templateNodeId: template && template.id,
    }),
  );

  return (
    <Screen>
      <Header title={t(assignment ? 'edit' : 'create')} />
      <ScrollContent>
        <Card>
          <TextField control={control} name="title" label={t('form.title')} />
          <TextField
            control={control}
            name="instructions"
            label={t('form.instructions')}
            multiline
          />
        </Card>

        <SectionLabel>{t('form.due')}</SectionLabel>
        <GroupedCard>
          <DateField control={control} name="dueAt" icon="event" title={t('form.dueDate')} />
          <DateField
            control={control}
            name="dueAt"
            mode="time"
            icon="schedule"
            title={t('form.dueTime')}
          />
        </GroupedCard>

        <SectionLabel>{t('form.template')}</SectionLabel>
        <Controller
          control={control}
          name="template"
          render={({ field }) => (
            <TemplatePicker fileName={field.value?.name} onChange={field.onChange} />
          )}
        />
      </ScrollContent>
      <Footer>
        <FormError error={mutation.error} />
        <Button
          label={assignment ? tCommon('save') : t('form.publish')}
          isLoading={mutation.isPending}
          onPress={saveAssignment}
        />
      </Footer>
    </Screen>
  );
}
