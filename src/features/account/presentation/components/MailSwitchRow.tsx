import type { ReactElement } from 'react';

import { SwitchRow, useSnackbar } from '@/components';
import { useIsOnline } from '@/infrastructure/api/connectivity';
import { useCurrentUser } from '@/infrastructure/api/session';
import { useCommonTranslation } from '@/infrastructure/localization';

import { useUpdatePreferencesMutation } from '../../data/accountQueries';
import { useAccountTranslation } from '../useAccountTranslation';

export function MailSwitchRow(): ReactElement {
  const t = useAccountTranslation();
  const tCommon = useCommonTranslation();
  const { showError } = useSnackbar();
  const isOnline = useIsOnline();
  const user = useCurrentUser();
  const update = useUpdatePreferencesMutation();
  const pendingValue = update.isPending ? update.variables.mailNotificationsEnabled : null;

  return (
    <SwitchRow
      icon="mail"
      title={t('mail')}
      subtitle={isOnline ? user.email : tCommon('needsConnection')}
      isDisabled={!isOnline}
      value={pendingValue ?? user.mailNotificationsEnabled}
      onChange={(mailNotificationsEnabled) =>
        update.mutate({ mailNotificationsEnabled }, { onError: showError })
      }
    />
  );
}
