import { useForm, useWatch } from 'react-hook-form';

import { Banner, FormSheet, TextField, useSnackbar } from '@/components';
import type { Space } from '@/infrastructure/api/generated/schema';

import { useDeleteSpaceMutation } from '../../data/spaceMutations';
import { matchesSpaceName } from '../../domain/matchesSpaceName';
import { useSpacesTranslation } from '../useSpacesTranslation';

interface DeleteSpaceSheetProps {
  space: Space;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteSpaceSheet({ space, onDeleted, onClose }: DeleteSpaceSheetProps) {
  const t = useSpacesTranslation();
  const { showMessage } = useSnackbar();
  const { control } = useForm({ defaultValues: { name: '' } });
  const typedName = useWatch({ control, name: 'name' });

  const mutation = useDeleteSpaceMutation(() => {
    showMessage(t('delete.done', { name: space.name }));
    onDeleted();
  });

  return (
    <FormSheet
      title={t('delete.action')}
      submission={mutation}
      submitButton={{
        label: t('delete.action'),
        variant: 'destructive',
        isDisabled: !matchesSpaceName(typedName, space.name),
      }}
      onSubmit={() => mutation.mutate(space.id)}
      onClose={onClose}
    >
      <Banner isInline tone="error" icon="warning-amber" message={t('delete.warning')} />
      <TextField
        control={control}
        name="name"
        label={t('delete.label', { name: space.name })}
        autoCorrect={false}
        enterKeyHint="done"
      />
    </FormSheet>
  );
}
