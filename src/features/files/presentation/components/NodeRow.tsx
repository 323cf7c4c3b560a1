import { useNavigation } from '@react-navigation/native';

import { CardRow, Icon, type RowProps } from '@/components';
import { NodeSyncStatus } from '@/features/sync/presentation/components/NodeSyncStatus';
import { useServices } from '@/infrastructure/device/services';

import { useOpenNodeSheet, type NodeMenuOptions } from '../nodeSheets';
import { useFilesTranslation } from '../useFilesTranslation';
import { useNodeLabels } from '../useNodeLabels';
import { useOpenNode } from '../useOpenNode';
import { NodeMenuButton } from './NodeMenuButton';
import { NodeTile } from './NodeTile';

/** A press opens the node, and a long press its menu. Any `CardRow` prop can be overridden. */
export function NodeRow({
  node,
  onSelect,
  ...rowProps
}: Omit<NodeMenuOptions, 'onTrash'> & Partial<RowProps>) {
  const t = useFilesTranslation();
  const navigation = useNavigation();
  const openNode = useOpenNode();
  const openSheet = useOpenNodeSheet();
  const { haptics } = useServices();
  const { getSummary } = useNodeLabels();

  function handlePress() {
    // The second tap of a double tap arrives after the screen has lost focus.
    if (navigation.isFocused()) openNode(node);
  }

  function handleLongPress() {
    haptics.play('selection');
    openSheet({ type: 'menu', node, onSelect });
  }

  return (
    <CardRow
      isFileName
      title={node.name}
      leading={<NodeTile node={node} />}
      subtitle={
        <>
          <NodeSyncStatus node={node} text={getSummary(node)} />
          {node.isShared && (
            <Icon name="people" size={15} color="secondaryText" label={t('isShared')} />
          )}
        </>
      }
      trailing={<NodeMenuButton node={node} onSelect={onSelect} />}
      onPress={handlePress}
      onLongPress={handleLongPress}
      {...rowProps}
    />
  );
}
