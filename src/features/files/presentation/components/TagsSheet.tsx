import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button, Chip, ChipGroup, FormError, SectionLabel, Sheet, TextField } from '@/components';
import { useTagSuggestionsQuery } from '@/features/search/data/searchQueries';
import type { Node } from '@/infrastructure/api/generated/schema';

import { useTagsMutation } from '../../data/nodeMutations';
import { useNodeQuery } from '../../data/nodeQueries';
import { addTags, findTagError, hasTag } from '../../domain/tags';
import { useFilesTranslation } from '../useFilesTranslation';
import { TagChips } from './TagChips';

/** Saves each added or removed tag at once. */
export function TagsSheet({ node: initialNode, onClose }: { node: Node; onClose: () => void }) {
  const t = useFilesTranslation();
  const node = useNodeQuery(initialNode.id).data ?? initialNode;
  const mutation = useTagsMutation(node.id);
  const inputSchema = z.string().superRefine((input, context) => {
    const tagError = findTagError(addTags(node.tags, input));
    if (tagError) context.addIssue(t(`tags.${tagError}`));
  });
  const { control, handleSubmit, reset, setValue } = useForm({
    resolver: zodResolver(z.object({ input: inputSchema })),
    defaultValues: { input: '' },
  });
  const prefix = useWatch({ control, name: 'input' }).trim();
  const suggestions = (useTagSuggestionsQuery(prefix).data ?? []).filter(
    (tag) => !hasTag(node.tags, tag),
  );

  const submitForm = handleSubmit(({ input }) => {
    reset();
    mutation.mutate(addTags(node.tags, input), { onError: () => setValue('input', input) });
  });

  function addSuggestion(tag: string) {
    setValue('input', tag);
    void submitForm();
  }

  return (
    <Sheet
      title={t('actions.tags')}
      subtitle={node.name}
      hasUnsavedChanges={prefix !== ''}
      onClose={onClose}
    >
      {node.tags.length > 0 && <TagChips node={node} isRemovable />}
      <TextField
        control={control}
        name="input"
        label={t('tags.label')}
        hint={t('tags.hint')}
        autoFocus
        autoCapitalize="none"
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={() => submitForm()}
      />
      {suggestions.length > 0 && (
        <>
          <SectionLabel>{t('tags.suggestions')}</SectionLabel>
          <ChipGroup>
            {suggestions.map((tag) => (
              <Chip key={tag} label={tag} icon="add" isDashed onPress={() => addSuggestion(tag)} />
            ))}
          </ChipGroup>
        </>
      )}
      <FormError error={mutation.error} />
      <Button label={t('tags.add')} isDisabled={prefix === ''} onPress={submitForm} />
    </Sheet>
  );
}
