import { useEffect, useEffectEvent } from 'react';

import { useIsOnline } from '@/infrastructure/api/connectivity';
import { useCurrentUser } from '@/infrastructure/api/session';
import { useLanguage } from '@/infrastructure/localization';

import { useUpdatePreferencesMutation } from '../../data/accountQueries';

/** Tells the server the app's language, which it uses for mail and new documents. */
export function AccountLanguageSync(): null {
  const language = useLanguage();
  const isOnline = useIsOnline();
  const user = useCurrentUser();
  const { mutate: updatePreferences } = useUpdatePreferencesMutation();

  // It does not react to `user`, or two devices with different languages would overwrite each other.
  const saveLanguage = useEffectEvent(() => {
    if (user.language !== language) updatePreferences({ language });
  });
  useEffect(() => {
    if (isOnline) saveLanguage();
  }, [language, isOnline]);

  return null;
}
