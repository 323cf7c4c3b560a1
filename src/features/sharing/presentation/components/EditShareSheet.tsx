import { useFormState } from 'react-hook-form';

import { Button, FormError, Sheet } from '@/components';
import type { LinkPolicy, Share } from '@/infrastructure/api/generated/schema';
import { useCommonTranslation } from '@/infrastructure/localization';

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
  const t = useCommonTranslation();
  const { getShareName } = useGranteeLabels();
  const { control, handleSubmit } = useShareOptionsForm(getInitialOptions(policy, share), share);
  const { isDirty } = useFormState({ control });
  const mutation = useUpdateShareMutation(share.id);

  function saveOptions(options: ShareOptions) {
    mutation.mutate(buildShareRequest(options, share), { onSuccess: onClose });
  }

  return (
    <Sheet title={getShareName(share)} hasUnsavedChanges={isDirty} onClose={onClose}>
      {share.grantee ? (
        <InternalOptionFields control={control} policy={policy} />
      ) : (
        <LinkOptionFields control={control} policy={policy} hasStoredPassword={share.hasPassword} />
      )}
      <FormError error={mutation.error} />
      <Button
        label={t('save')}
        isLoading={mutation.isPending}
        onPress={handleSubmit(saveOptions)}
      />
    </Sheet>
  );
}
