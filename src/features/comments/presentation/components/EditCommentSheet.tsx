import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet, TextField } from '@/components';
import type { Comment } from '@/infrastructure/api/generated/schema';

import { useSaveCommentMutation } from '../../data/commentQueries';
import { createCommentBodySchema } from '../commentSchema';
import { useCommentsTranslation } from '../useCommentsTranslation';

export function EditCommentSheet({ comment, onClose }: { comment: Comment; onClose: () => void }) {
  const t = useCommentsTranslation();
  const mutation = useSaveCommentMutation(comment.nodeId, onClose);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ body: createCommentBodySchema(t) })),
    defaultValues: { body: comment.body },
  });
  const submitForm = handleSubmit(({ body }) => mutation.mutate({ commentId: comment.id, body }));

  return (
    <FormSheet
      title={t('editTitle')}
      hasUnsavedChanges={formState.isDirty}
      submission={mutation}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextField control={control} name="body" label={t('label')} multiline autoFocus />
    </FormSheet>
  );
}
