import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { Header, Screen } from '@/components';
import { SyncBanner } from '@/features/sync/presentation/components/SyncBanner';

import { useNodeQuery } from '../../data/nodeQueries';
import { Breadcrumbs } from '../components/Breadcrumbs';
import { CreateButton } from '../components/CreateButton';
import { FolderContent } from '../components/FolderContent';
import { NodeMenuButton } from '../components/NodeMenuButton';
import { SortButton } from '../components/SortButton';
import { getRouteFolderId } from '../routeFolders';
import { useNodeLabels } from '../useNodeLabels';

export function FolderScreen({ route }: StaticScreenProps<{ nodeId: string }>) {
  const { nodeId } = route.params;
  const navigation = useNavigation();
  const { getDisplayName } = useNodeLabels();
  const folder = useNodeQuery(nodeId).data;

  /** Returns to the ancestor's screen if that is in the stack, and otherwise opens one. */
  function openAncestor({ id }: { id: string }) {
    const routes = navigation.getState()?.routes ?? [];
    const index = routes.findLastIndex(({ key }) => getRouteFolderId(key) === id);
    navigation.dispatch(
      index === -1
        ? StackActions.push('Folder', { nodeId: id })
        : StackActions.pop(routes.length - 1 - index),
    );
  }

  return (
    <Screen>
      <Header
        title={folder ? getDisplayName(folder) : ''}
        actions={
          folder && (
            <>
              <CreateButton folderId={nodeId} />
              <SortButton />
              {!folder.isRoot && <NodeMenuButton node={folder} onTrash={navigation.goBack} />}
            </>
          )
        }
        tabs={
          folder &&
          folder.parentId !== null && <Breadcrumbs folder={folder} onSelect={openAncestor} />
        }
      />
      <SyncBanner />
      <FolderContent folderId={nodeId} />
    </Screen>
  );
}
