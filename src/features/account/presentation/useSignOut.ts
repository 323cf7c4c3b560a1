import { useDialog } from '@/components';
import { useSessionManager } from '@/features/auth/data/SessionProvider';
import { useSyncRuntime } from '@/features/sync/data/syncContext';
import { UNSENT_EDITS_KEY_PREFIX, useSession } from '@/infrastructure/api/session';

import { useAccountTranslation } from './useAccountTranslation';

/** Returns a function that signs out, and asks first if there is unsent work or an offline file. */
export function useSignOut(): () => Promise<void> {
  const t = useAccountTranslation();
  const { confirmAction } = useDialog();
  const sessionManager = useSessionManager();
  const { token, unsentStorage } = useSession();
  const { queue, offlineNodes } = useSyncRuntime();

  async function confirmSignOut(): Promise<boolean> {
    const unsentEditKeys = await unsentStorage.listKeys(UNSENT_EDITS_KEY_PREFIX);
    const unsentCount = queue.operations.length + unsentEditKeys.length;
    if (unsentCount > 0) {
      return confirmAction({
        title: t('signOut.unsentTitle', { count: unsentCount }),
        message: t('signOut.unsentMessage'),
        confirmLabel: t('signOut.anyway'),
        cancelLabel: t('signOut.stay'),
        isDestructive: true,
      });
    }
    if (offlineNodes.records.getIds().length === 0) return true;
    return confirmAction({
      title: t('signOut.title'),
      message: t('signOut.offlineFiles'),
      confirmLabel: t('signOut.action'),
    });
  }

  return async () => {
    if (await confirmSignOut()) await sessionManager.endSession(token, 'signedOut');
  };
}
