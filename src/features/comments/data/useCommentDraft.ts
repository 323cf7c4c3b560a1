import { useEffect, useState } from 'react';

import { useSession } from '@/infrastructure/api/session';

/** Keeps an unsent comment on the device, so that leaving the screen does not lose it. */
export function useCommentDraft(nodeId: string): [string, (draft: string) => void] {
  const { cacheStorage } = useSession();
  const [draft, setDraft] = useState<string | null>(null);
  const storageKey = `commentDraft/${nodeId}`;

  useEffect(() => {
    void cacheStorage
      .getItem(storageKey)
      .then((storedDraft) => setDraft((typedDraft) => typedDraft ?? storedDraft));
  }, [cacheStorage, storageKey]);

  function saveDraft(text: string) {
    setDraft(text);
    void (text === ''
      ? cacheStorage.removeItem(storageKey)
      : cacheStorage.setItem(storageKey, text));
  }

  return [draft ?? '', saveDraft];
}
