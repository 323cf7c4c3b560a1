import type { UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Banner, Button, FormError } from '@/components';
import { useIsOnline } from '@/infrastructure/api/connectivity';
import type { LinkPolicy } from '@/infrastructure/api/generated/schema';

import { useCreateLinkMutation } from '../../data/shareMutations';
import { buildShareRequest, type ShareOptions } from '../../domain/shareOptions';
import { useCopyLink } from '../useCopyLink';
import { useSharingTranslation } from '../useSharingTranslation';
import { LinkOptionFields } from './ShareOptionFields';

interface LinkFormProps {
  nodeId: string;
  policy: LinkPolicy;
  form: UseFormReturn<ShareOptions>;
}

export function LinkForm({ nodeId, policy, form }: LinkFormProps) {
  const t = useSharingTranslation();
  const isOnline = useIsOnline();
  const copyLink = useCopyLink();
  const mutation = useCreateLinkMutation(nodeId);

  if (policy.availability !== 'allowed') {
    return (
      <Banner isInline tone="neutral" icon="link-off" message={t(`link.${policy.availability}`)} />
    );
  }

  function createLink(options: ShareOptions) {
    Keyboard.dismiss();
    mutation.mutate(buildShareRequest(options), {
      onSuccess: (share) => {
        form.reset();
        copyLink(share);
      },
    });
  }

  return (
    <>
      <LinkOptionFields control={form.control} policy={policy} />
      <FormError error={mutation.error} />
      <Button
        icon="link"
        label={t('link.submit')}
        isDisabled={!isOnline}
        isLoading={mutation.isPending}
        onPress={form.handleSubmit(createLink)}
      />
    </>
  );
}
