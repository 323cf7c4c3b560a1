import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

const folderIdsByRouteKey = new Map<string, string>();

/** Records the folder that the calling screen shows, for the tab bar's "+" and for breadcrumbs. */
export function useRouteFolder(folderId: string): void {
  const { key } = useRoute();
  useEffect(() => {
    folderIdsByRouteKey.set(key, folderId);
    return () => void folderIdsByRouteKey.delete(key);
  }, [key, folderId]);
}

export function getRouteFolderId(routeKey: string): string | undefined {
  return folderIdsByRouteKey.get(routeKey);
}
