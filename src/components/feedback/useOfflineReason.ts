import { useIsOnline } from '@/infrastructure/api/connectivity';
import { useCommonTranslation } from '@/infrastructure/localization';

/** Returns why an action that needs a connection is disabled, or undefined while online. */
export function useOfflineReason(): string | undefined {
  const t = useCommonTranslation();
  return useIsOnline() ? undefined : t('needsConnection');
}
