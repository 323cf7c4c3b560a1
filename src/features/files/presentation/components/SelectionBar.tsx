import { View } from 'react-native';

import { IconButton, Text, useContentInsets } from '@/components';
import type { Node } from '@/infrastructure/api/generated/schema';
import { BAR_MAX_FONT_SCALE, createStyleHook, spacing } from '@/infrastructure/theme';

import { useOpenNodeSheet } from '../nodeSheets';
import { useFilesTranslation } from '../useFilesTranslation';
import { useNodeCommands } from '../useNodeCommands';

interface SelectionBarProps {
  nodes: Node[];
  onSelectAll: () => void;
  onClear: () => void;
}

export function SelectionBar({ nodes, onSelectAll, onClear }: SelectionBarProps) {
  const styles = useStyles();
  const t = useFilesTranslation();
  const openSheet = useOpenNodeSheet();
  const { trashNodes } = useNodeCommands();
  const { paddingHorizontal } = useContentInsets();

  function trashSelection() {
    onClear();
    void trashNodes(nodes);
  }

  return (
    <View
      role="toolbar"
      aria-live="polite"
      style={[styles.bar, { paddingHorizontal: paddingHorizontal - spacing.md }]}
    >
      <IconButton icon="close" color="onPrimary" label={t('selection.end')} onPress={onClear} />
      <Text
        weight="semibold"
        color="onPrimary"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.count}
      >
        {t('selection.count', { count: nodes.length })}
      </Text>
      <IconButton
        icon="select-all"
        color="onPrimary"
        label={t('selection.selectAll')}
        onPress={onSelectAll}
      />
      {nodes.every((node) => node.capabilities.canMove) && (
        <IconButton
          icon="drive-file-move"
          color="onPrimary"
          label={t('actions.move')}
          onPress={() => openSheet({ type: 'move', nodes, onConfirm: onClear })}
        />
      )}
      <IconButton
        icon="content-copy"
        color="onPrimary"
        label={t('actions.copy')}
        onPress={() => openSheet({ type: 'copy', nodes, onConfirm: onClear })}
      />
      {nodes.every((node) => node.capabilities.canTrash) && (
        <IconButton
          icon="delete"
          color="onPrimary"
          label={t('actions.delete')}
          onPress={trashSelection}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    backgroundColor: colors.primary,
  },
  count: { flex: 1 },
}));
