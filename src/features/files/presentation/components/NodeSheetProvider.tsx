import { useState, type PropsWithChildren } from 'react';

import { ShareSheet } from '@/features/sharing/presentation/components/ShareSheet';

import { OpenNodeSheetContext, type NodeSheet } from '../nodeSheets';
import { useFilesTranslation } from '../useFilesTranslation';
import { useNodeCommands } from '../useNodeCommands';
import { useNodeLabels } from '../useNodeLabels';
import { NodeMenuSheet } from './NodeMenuSheet';
import { NodePickerSheet } from './NodePickerSheet';
import { RenameSheet } from './RenameSheet';
import { TagsSheet } from './TagsSheet';

/** Hosts the sheets of node actions above the screens, because a list recycles its rows. */
export function NodeSheetProvider({ children }: PropsWithChildren) {
  const [sheet, setSheet] = useState<NodeSheet | null>(null);
  return (
    <OpenNodeSheetContext value={setSheet}>
      {children}
      {sheet && <ActiveSheet sheet={sheet} onClose={() => setSheet(null)} />}
    </OpenNodeSheetContext>
  );
}

function ActiveSheet({ sheet, onClose }: { sheet: NodeSheet; onClose: () => void }) {
  const t = useFilesTranslation();
  const { getSubject } = useNodeLabels();
  const { moveNodes, copyNodes } = useNodeCommands();

  switch (sheet.type) {
    case 'menu':
      return <NodeMenuSheet {...sheet} onClose={onClose} />;
    case 'rename':
      return <RenameSheet node={sheet.node} onClose={onClose} />;
    case 'tags':
      return <TagsSheet node={sheet.node} onClose={onClose} />;
    case 'share':
      return <ShareSheet node={sheet.node} onClose={onClose} />;
    case 'move':
    case 'copy': {
      const transferNodes = sheet.type === 'move' ? moveNodes : copyNodes;
      return (
        <NodePickerSheet
          mode="folder"
          title={t(`${sheet.type}.title`, { subject: getSubject(sheet.nodes) })}
          confirmLabel={t(`${sheet.type}.confirm`)}
          sourceNodes={sheet.nodes}
          allowsSourceFolder={sheet.type === 'copy'}
          onSelect={(destination) => {
            sheet.onConfirm?.();
            void transferNodes(sheet.nodes, destination);
          }}
          onClose={onClose}
        />
      );
    }
  }
}
