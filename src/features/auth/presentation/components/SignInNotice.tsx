import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components';
import { isConnectionError } from '@/infrastructure/api/ApiError';
import { useIsOnline } from '@/infrastructure/api/connectivity';
import { getErrorCode, useErrorMessage } from '@/infrastructure/localization';

import { useSessionManager } from '../../data/SessionProvider';
import { useAuthTranslation } from '../useAuthTranslation';

/** Says why sign-in failed or, before an attempt, why the last session ended. */
export function SignInNotice({ error }: { error: Error | null }): ReactElement | null {
  const t = useAuthTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const endReason = useStore(useSessionManager().store, (state) => state.endReason);

  function describeFailure(): string | null {
    if (!error) return endReason === 'disabled' ? t('errors.disabled') : null;
    if (isConnectionError(error)) return null;
    if (getErrorCode(error) === 'access_denied') return t('errors.credentials');
    if (getErrorCode(error) === 'account_disabled') return t('errors.disabled');
    return getErrorMessage(error);
  }

  if (!isOnline) return <Banner isInline icon="cloud-off" message={t('errors.offline')} />;
  const failure = describeFailure();
  if (failure) return <Banner isInline tone="error" icon="error-outline" message={failure} />;
  if (endReason === 'idle' || endReason === 'revoked') {
    return (
      <Banner isInline tone="primary" icon="lock-clock" message={t(`sessionEnd.${endReason}`)} />
    );
  }
  return null;
}
