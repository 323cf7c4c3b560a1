import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet, TextField } from '@/components';
import { formatGigabytes, parseGigabytes } from '@/features/admin/domain/gigabytes';
import type { Space } from '@/infrastructure/api/generated/schema';
import { useFormatters, useLanguage } from '@/infrastructure/localization';

import { useUpdateSpaceMutation } from '../../data/spaceMutations';
import { useSpacesTranslation } from '../useSpacesTranslation';

export function SpaceQuotaSheet({ space, onClose }: { space: Space; onClose: () => void }) {
  const t = useSpacesTranslation();
  const language = useLanguage();
  const mutation = useUpdateSpaceMutation(space.id);
  const { formatByteCount } = useFormatters();
  const limitHint = t('quota.hint', { maxSize: formatByteCount(space.maxQuotaBytes) });
  const quotaSchema = z
    .string()
    .transform(parseGigabytes)
    .pipe(z.number(t('quota.invalid')).max(space.maxQuotaBytes, limitHint));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ quotaBytes: quotaSchema })),
    defaultValues: { quotaBytes: formatGigabytes(space.quotaBytes, language) },
  });

  return (
    <FormSheet
      title={t('quota.title')}
      hasUnsavedChanges={formState.isDirty}
      submission={mutation}
      onSubmit={handleSubmit((values) => mutation.mutate(values, { onSuccess: onClose }))}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="quotaBytes"
        label={t('quota.label')}
        hint={limitHint}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
      />
    </FormSheet>
  );
}
