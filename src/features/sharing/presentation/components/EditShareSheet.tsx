import { useFormState } from 'react-hook-form';

import { FormSheet } from '@/components';
import type { LinkPolicy, Share } from '@/infrastructure/api/generated/schema';

import { useUpdateShareMutation } from '../../data/shareMutations';
import { buildShareRequest, getInitialOptions, type ShareOptions } from '../../domain/shareOptions';
import { useGranteeLabels } from '../useGranteeLabels';
import { useShareOptionsForm } from '../useShareOptionsForm';
import { InternalOptionFields, LinkOptionFields } from './ShareOptionFields';

interface EditShareSheetProps {
  share: Share;
  policy: LinkPolicy;
  onClose: () => void;
}

export function EditShareSheet({ share, policy, onClose }: EditShareSheetProps) {
  const { getShareName } = useGranteeLabels();
  const { control, handleSubmit } = useShareOptionsForm(getInitialOptions(policy, share), share);
  const { isDirty } = useFormState({ control });
  const mutation = useUpdateShareMutation(share.id);

  function saveOptions(options: ShareOptions) {
    mutation.mutate(buildShareRequest(options, share), { onSuccess: onClose });
  }

  return (
    <FormSheet
      title={getShareName(share)}
      submission={mutation}
      onSubmit={handleSubmit(saveOptions)}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
    >
      {share.grantee ? (
        <InternalOptionFields control={control} policy={policy} />
      ) : (
        <LinkOptionFields control={control} policy={policy} hasStoredPassword={share.hasPassword} />
      )}
    </FormSheet>
  );
}
