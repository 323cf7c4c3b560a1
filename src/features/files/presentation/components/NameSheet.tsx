import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet, TextField } from '@/components';

import { findNameError, normalizeNodeName } from '../../domain/nodeNames';
import { useFilesTranslation } from '../useFilesTranslation';

interface NameSheetProps {
  title: string;
  submitLabel: string;
  initialName?: string;
  /** How many characters of `initialName` the first key replaces. */
  selectionLength?: number;
  /** Closes the sheet on success. A rejection is shown below the field. */
  onSubmit: (name: string) => Promise<void>;
  onClose: () => void;
}

export function NameSheet({
  title,
  submitLabel,
  initialName = '',
  selectionLength = initialName.length,
  onSubmit,
  onClose,
}: NameSheetProps) {
  const t = useFilesTranslation();
  const submission = useMutation({ mutationFn: onSubmit });
  const nameSchema = z
    .string()
    .overwrite(normalizeNodeName)
    .superRefine((name, context) => {
      const nameError = findNameError(name);
      if (nameError) context.addIssue(t(`name.${nameError}`));
    });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name: initialName },
  });
  const submitForm = handleSubmit(({ name }) => {
    if (!submission.isPending) submission.mutate(name);
  });

  return (
    <FormSheet
      title={title}
      submission={submission}
      submitButton={{ label: submitLabel }}
      onSubmit={submitForm}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('name.label')}
        autoFocus
        autoCorrect={false}
        enterKeyHint="done"
        initialSelectionLength={selectionLength}
        onSubmitEditing={() => submitForm()}
      />
    </FormSheet>
  );
}
