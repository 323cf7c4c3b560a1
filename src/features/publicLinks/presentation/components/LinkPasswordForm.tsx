import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { Button, EmptyState, TextField } from '@/components';
import { hasErrorCode } from '@/infrastructure/api/ApiError';
import { useErrorMessage } from '@/infrastructure/localization';

import { useUnlockLinkMutation } from '../../data/publicLinkQueries';
import { usePublicLinksTranslation } from '../usePublicLinksTranslation';

interface LinkPasswordFormProps {
  token: string;
  /** The link has become locked or unavailable. */
  onLinkChange: () => void;
}

export function LinkPasswordForm({ token, onLinkChange }: LinkPasswordFormProps) {
  const t = usePublicLinksTranslation();
  const getErrorMessage = useErrorMessage();
  const mutation = useUnlockLinkMutation(token);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ password: z.string().trim().min(1, t('password.required')) })),
    defaultValues: { password: '' },
  });

  function showRefusal(error: unknown) {
    const count =
      hasErrorCode(error, 'invalid_password') && Number(error.details.remainingAttempts);
    if (count === 0 || hasErrorCode(error, 'link_locked', 'link_unavailable')) {
      onLinkChange();
    } else {
      setError('password', {
        message: count ? t('password.wrong', { count }) : getErrorMessage(error),
      });
    }
  }

  const submitPassword = handleSubmit((body) => mutation.mutate(body, { onError: showRefusal }));
  return (
    <>
      <View>
        <EmptyState icon="lock" title={t('password.title')} message={t('password.message')} />
      </View>
      <TextField
        control={control}
        name="password"
        label={t('password.label')}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        enterKeyHint="go"
        onSubmitEditing={submitPassword}
      />
      <Button
        label={t('password.submit')}
        isLoading={mutation.isPending}
        onPress={submitPassword}
      />
    </>
  );
}
