import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet, TextField } from '@/components';
import type { Space } from '@/infrastructure/api/generated/schema';

import { useUpdateSpaceMutation } from '../../data/spaceMutations';
import { createSpaceNameSchema } from '../spaceNameSchema';
import { useSpacesTranslation } from '../useSpacesTranslation';

export function RenameSpaceSheet({ space, onClose }: { space: Space; onClose: () => void }) {
  const t = useSpacesTranslation();
  const mutation = useUpdateSpaceMutation(space.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ name: createSpaceNameSchema(t) })),
    defaultValues: { name: space.name },
  });
  const submitForm = handleSubmit((values) => mutation.mutate(values, { onSuccess: onClose }));

  return (
    <FormSheet
      title={t('name.rename')}
      hasUnsavedChanges={formState.isDirty}
      submission={mutation}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('name.label')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </FormSheet>
  );
}
