import { useState } from 'react';

import { Button, FormError, useSnackbar } from '@/components';
import { useIsOnline } from '@/infrastructure/api/connectivity';
import type { LinkPolicy } from '@/infrastructure/api/generated/schema';

import { useGranteeSearchQuery } from '../../data/granteeQueries';
import { useShareWithGranteesMutation } from '../../data/shareMutations';
import { useShareListQuery } from '../../data/shareQueries';
import { buildShareRequest, getInitialOptions, type ShareOptions } from '../../domain/shareOptions';
import { useGranteeLabels } from '../useGranteeLabels';
import { useShareOptionsForm } from '../useShareOptionsForm';
import { useSharingTranslation } from '../useSharingTranslation';
import { GranteeChips, type GranteeSelectionProps } from './GranteeChips';
import { GranteePickerSheet } from './GranteePickerSheet';
import { InternalOptionFields } from './ShareOptionFields';

const MAX_SUGGESTION_COUNT = 3;

interface InternalShareFormProps extends GranteeSelectionProps {
  nodeId: string;
  policy: LinkPolicy;
}

export function InternalShareForm({ nodeId, policy, ...selectionProps }: InternalShareFormProps) {
  const { selection, onSelectionChange } = selectionProps;
  const t = useSharingTranslation();
  const { getGranteeName } = useGranteeLabels();
  const { showMessage } = useSnackbar();
  const isOnline = useIsOnline();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { control, handleSubmit } = useShareOptionsForm(getInitialOptions(policy));
  const mutation = useShareWithGranteesMutation(nodeId);
  const shares = useShareListQuery(nodeId).data ?? [];
  const granteeIds = shares
    .filter(({ isActive }) => isActive)
    .flatMap((share) => share.granteeId ?? []);
  // Without a search text, the user's own classes come first.
  const suggestions = useGranteeSearchQuery('', true)
    .data?.filter(({ id, type }) => type !== 'user' && !granteeIds.includes(id))
    .slice(0, MAX_SUGGESTION_COUNT);

  function shareWithSelection(options: ShareOptions) {
    const name = selection.map(getGranteeName).join(', ');
    mutation.mutate(
      { grantees: selection, options: buildShareRequest(options) },
      {
        onSuccess: () => {
          onSelectionChange([]);
          showMessage(t('people.shared', { count: selection.length, name }));
        },
      },
    );
  }

  return (
    <>
      <Button
        variant="dashed"
        icon="person-add"
        label={t('people.add')}
        onPress={() => setIsPickerOpen(true)}
      />
      <GranteeChips {...selectionProps} suggestions={suggestions} />
      <InternalOptionFields control={control} policy={policy} />
      <FormError error={mutation.error} />
      <Button
        icon="send"
        label={t('people.submit')}
        isDisabled={selection.length === 0 || !isOnline}
        isLoading={mutation.isPending}
        onPress={handleSubmit(shareWithSelection)}
      />
      {isPickerOpen && (
        <GranteePickerSheet
          includeSpaces
          title={t('people.pickerTitle')}
          excludedIds={[...granteeIds, ...selection.map(({ id }) => id)]}
          onSelect={(grantees) => onSelectionChange([...selection, ...grantees])}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
