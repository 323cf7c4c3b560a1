import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, Sheet, Text } from '@/components';
import { useIsUnsentNode } from '@/features/sync/data/queueHooks';
import type { Node } from '@/infrastructure/api/generated/schema';
import { useCurrentUser } from '@/infrastructure/api/session';
import { sizes, spacing } from '@/infrastructure/theme';

import { useNodeQuery } from '../../data/nodeQueries';
import { useFilesTranslation } from '../useFilesTranslation';
import { useNodeLabels } from '../useNodeLabels';
import { NewFolderSheet } from './NewFolderSheet';
import { PickerChildren, PickerLocations } from './PickerLists';

interface NodePickerSheetProps {
  title: string;
  /** `folder` picks a folder that the user may add to; `file` picks any readable file. */
  mode: 'folder' | 'file';
  confirmLabel?: string;
  /** The nodes being moved or copied. The picker starts in their folder and does not enter them. */
  sourceNodes?: readonly Node[];
  allowsSourceFolder?: boolean;
  onSelect: (node: Node) => void;
  onClose: () => void;
}

/** Browses My Files, the user's spaces and what is shared with the user. */
export function NodePickerSheet({
  title,
  mode,
  confirmLabel = title,
  sourceNodes = [],
  allowsSourceFolder = true,
  onSelect,
  onClose,
}: NodePickerSheetProps) {
  const t = useFilesTranslation();
  const { rootNodeId } = useCurrentUser();
  const { getDisplayName } = useNodeLabels();
  const sourceFolderId = sourceNodes[0]?.parentId;
  // null shows the list of all locations.
  const [folderId, setFolderId] = useState<string | null>(sourceFolderId ?? rootNodeId);
  const [isCreatingFolder, setIsCreatingFolder] = useState(false);
  const { data: loadedFolder } = useNodeQuery(folderId ?? rootNodeId);
  const isUnsent = useIsUnsentNode(folderId ?? rootNodeId);
  const folder = folderId === null ? undefined : loadedFolder;
  const isWritable = mode === 'folder' && folder?.capabilities.canAddChildren === true;
  const canConfirm = isWritable && !isUnsent && (allowsSourceFolder || folderId !== sourceFolderId);

  function selectNode(node: Node) {
    onClose();
    onSelect(node);
  }

  const listProps = {
    isListed: (node: Node) =>
      node.kind === 'folder'
        ? !sourceNodes.some(({ id }) => id === node.id)
        : mode === 'file' && node.currentVersionId !== null,
    onOpenFolder: setFolderId,
    onSelectFile: selectNode,
  };

  return (
    <>
      <Sheet
        isTall
        title={title}
        footer={
          mode === 'folder' && (
            <Button
              label={confirmLabel}
              isDisabled={!canConfirm}
              onPress={() => folder && selectNode(folder)}
            />
          )
        }
        onClose={onClose}
      >
        <View style={styles.location}>
          {folderId !== null && (
            <IconButton
              icon="arrow-upward"
              label={t('picker.up')}
              onPress={() => setFolderId(folder?.parentId ?? null)}
            />
          )}
          <Text variant="rowTitle" numberOfLines={1} style={styles.locationName}>
            {folderId === null ? t('picker.allLocations') : folder && getDisplayName(folder)}
          </Text>
          {isWritable && (
            <IconButton
              icon="create-new-folder"
              color="primary"
              label={t('create.folder.title')}
              onPress={() => setIsCreatingFolder(true)}
            />
          )}
        </View>
        {folderId === null ? (
          <PickerLocations {...listProps} />
        ) : (
          <PickerChildren folderId={folderId} mode={mode} {...listProps} />
        )}
        {folderId !== null && (
          <Button
            variant="text"
            icon="apps"
            label={t('picker.allLocations')}
            onPress={() => setFolderId(null)}
          />
        )}
      </Sheet>
      {isCreatingFolder && folder && (
        <NewFolderSheet
          parentId={folder.id}
          onCreated={setFolderId}
          onClose={() => setIsCreatingFolder(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  location: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  locationName: { flex: 1 },
});
