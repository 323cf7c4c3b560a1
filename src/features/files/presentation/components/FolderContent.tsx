import { useIsFocused } from '@react-navigation/native';
import { memo, useState, type ReactNode } from 'react';

import { CheckIcon, EmptyState, QueryList, useActionRunner, useBackHandler } from '@/components';
import { useUploadPicker } from '@/features/uploads/presentation/useUploadPicker';
import type { Node } from '@/infrastructure/api/generated/schema';

import { useChildrenQuery, useNodeQuery } from '../../data/nodeQueries';
import { useRouteFolder } from '../routeFolders';
import { useFilesTranslation } from '../useFilesTranslation';
import { NodeRow } from './NodeRow';
import { SelectionBar } from './SelectionBar';

interface FolderContentProps {
  folderId: string;
  /** Scrolls with the list. */
  header?: ReactNode;
  onRefresh?: () => unknown;
}

/** A folder's children with their actions and multi-select. It fills the screen below the header. */
export function FolderContent({ folderId, header, onRefresh }: FolderContentProps) {
  const query = useChildrenQuery(folderId);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const runAction = useActionRunner();
  const isFocused = useIsFocused();
  const nodes = query.data ?? [];
  const selectedNodes = nodes.filter((node) => selectedIds.has(node.id));
  const isSelecting = selectedNodes.length > 0;
  const clearSelection = () => setSelectedIds(new Set());

  useRouteFolder(folderId);
  useBackHandler(clearSelection, isSelecting && isFocused);

  function toggleSelection({ id }: Node) {
    setSelectedIds((ids) => {
      const nextIds = new Set(ids);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }

  async function selectAll() {
    const allNodes = await query.fetchAllNodes();
    setSelectedIds(new Set(allNodes.map((node) => node.id)));
  }

  function renderRow(node: Node) {
    if (!isSelecting) return <FolderRow node={node} onSelect={toggleSelection} />;
    const isChecked = selectedIds.has(node.id);
    return (
      <NodeRow
        node={node}
        role="checkbox"
        isChecked={isChecked}
        value={<CheckIcon isChecked={isChecked} />}
        trailing={null}
        onPress={() => toggleSelection(node)}
        onLongPress={undefined}
      />
    );
  }

  return (
    <>
      {isSelecting && (
        <SelectionBar
          nodes={selectedNodes}
          onSelectAll={() => runAction(selectAll)}
          onClear={clearSelection}
        />
      )}
      <QueryList
        query={query}
        items={nodes}
        getKey={(node) => node.id}
        renderItem={renderRow}
        header={header}
        emptyState={<EmptyFolder folderId={folderId} />}
        onRefresh={onRefresh}
      />
    </>
  );
}

interface FolderRowProps {
  node: Node;
  onSelect: (node: Node) => void;
}

/** The list calls `renderRow` for every visible row when one changes; `memo` skips the others. */
const FolderRow = memo(function FolderRow({ node, onSelect }: FolderRowProps) {
  return <NodeRow node={node} onSelect={() => onSelect(node)} />;
});

function EmptyFolder({ folderId }: { folderId: string }) {
  const t = useFilesTranslation();
  const pickAndUpload = useUploadPicker();
  const folder = useNodeQuery(folderId).data;

  if (!folder) return null;
  if (!folder.capabilities.canAddChildren)
    return <EmptyState icon="folder" message={t('emptyReadOnlyFolder')} />;
  return (
    <EmptyState
      icon="folder"
      message={t('emptyFolder')}
      action={{
        label: t('create.upload'),
        icon: 'upload-file',
        onPress: () => pickAndUpload(folderId),
      }}
    />
  );
}
