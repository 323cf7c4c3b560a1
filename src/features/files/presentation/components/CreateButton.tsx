import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState } from 'react';

import { IconButton } from '@/components';
import { useCommonTranslation } from '@/infrastructure/localization';

import { useNodeQuery } from '../../data/nodeQueries';
import { CreateSheet } from './CreateSheet';

/** The header's "+" for a folder that was opened above the tab bar, as from a notification. */
export function CreateButton({ folderId }: { folderId: string }) {
  const t = useCommonTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const folder = useNodeQuery(folderId).data;

  if (hasTabBar || !folder?.capabilities.canAddChildren) return null;
  return (
    <>
      <IconButton icon="add" label={t('tabs.create')} onPress={() => setIsOpen(true)} />
      {isOpen && <CreateSheet folderId={folderId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
