import type { PropsWithChildren } from 'react';

import { Chip, ChipGroup, useSnackbar } from '@/components';
import type { Node } from '@/infrastructure/api/generated/schema';
import { useCommonTranslation } from '@/infrastructure/localization';

import { useTagsMutation } from '../../data/nodeMutations';

interface TagChipsProps extends PropsWithChildren {
  node: Node;
  isRemovable?: boolean;
}

export function TagChips({ node, isRemovable = false, children }: TagChipsProps) {
  const t = useCommonTranslation();
  const mutation = useTagsMutation(node.id);
  const { showError } = useSnackbar();

  function removeTag(removedTag: string) {
    const remainingTags = node.tags.filter((tag) => tag !== removedTag);
    mutation.mutateAsync(remainingTags).catch(showError);
  }

  return (
    <ChipGroup>
      {node.tags.map((tag) =>
        isRemovable ? (
          <Chip
            key={tag}
            label={tag}
            trailingIcon="close"
            accessibilityLabel={t('removeNamed', { name: tag })}
            onPress={() => removeTag(tag)}
          />
        ) : (
          <Chip key={tag} label={tag} />
        ),
      )}
      {children}
    </ChipGroup>
  );
}
