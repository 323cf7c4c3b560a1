import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet, OptionList, TextField } from '@/components';
import { useCommonTranslation } from '@/infrastructure/localization';

import { useCreateSpaceMutation } from '../../data/spaceMutations';
import { createSpaceNameSchema } from '../spaceNameSchema';
import { useSpacesTranslation } from '../useSpacesTranslation';
import { SPACE_TILES, SPACE_TYPES } from './SpaceIcon';

export function NewSpaceSheet({ onClose }: { onClose: () => void }) {
  const t = useSpacesTranslation();
  const tCommon = useCommonTranslation();
  const navigation = useNavigation();
  const mutation = useCreateSpaceMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ name: createSpaceNameSchema(t), type: z.enum(SPACE_TYPES) })),
    defaultValues: { name: '', type: 'class' as const },
  });
  const typeOptions = SPACE_TYPES.map((type) => ({
    value: type,
    label: t(`types.${type}.label`),
    description: t(`types.${type}.hint`),
    icon: SPACE_TILES[type].icon,
  }));

  function openSpace({ id }: { id: string }) {
    onClose();
    navigation.navigate('Space', { spaceId: id });
  }

  return (
    <FormSheet
      title={t('newSpace')}
      hasUnsavedChanges={formState.dirtyFields.name}
      submission={mutation}
      submitButton={{ label: tCommon('create') }}
      onSubmit={handleSubmit((values) => mutation.mutate(values, { onSuccess: openSpace }))}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('name.label')}
        placeholder={t('name.placeholder')}
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <OptionList options={typeOptions} value={field.value} onSelect={field.onChange} />
        )}
      />
    </FormSheet>
  );
}
