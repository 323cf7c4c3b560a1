import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet, TextField, useSnackbar } from '@/components';
import { useFormatters, useLanguage } from '@/infrastructure/localization';

import { useSetQuotaMutation, type QuotaSubject } from '../../data/adminMutations';
import { formatGigabytes } from '../../domain/gigabytes';
import { createGigabyteSchema } from '../formSchemas';
import { useAdminTranslation } from '../useAdminTranslation';

export interface QuotaEdit {
  subject: QuotaSubject;
  subjectName: string;
  /** The current quota, if there is a single one. */
  quotaBytes?: number;
}

interface QuotaSheetProps extends QuotaEdit {
  onSaved?: () => void;
  onClose: () => void;
}

export function QuotaSheet({
  subject,
  subjectName,
  quotaBytes,
  onSaved,
  onClose,
}: QuotaSheetProps) {
  const t = useAdminTranslation();
  const language = useLanguage();
  const { formatByteCount } = useFormatters();
  const { showMessage } = useSnackbar();
  const mutation = useSetQuotaMutation(subject);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ quota: createGigabyteSchema(t) })),
    defaultValues: { quota: quotaBytes === undefined ? '' : formatGigabytes(quotaBytes, language) },
  });

  const saveQuota = handleSubmit(({ quota }) =>
    mutation.mutate(quota, {
      onSuccess() {
        showMessage(t('quota.saved', { size: formatByteCount(quota) }));
        onSaved?.();
        onClose();
      },
    }),
  );

  return (
    <FormSheet
      submission={mutation}
      onSubmit={saveQuota}
      title={t('quota.change')}
      subtitle={subjectName}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="quota"
        label={t('quota.label')}
        hint={t('quota.hint')}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => saveQuota()}
      />
    </FormSheet>
  );
}
