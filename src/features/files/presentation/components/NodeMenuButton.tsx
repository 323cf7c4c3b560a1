import { IconButton } from '@/components';

import { useOpenNodeSheet, type NodeMenuOptions } from '../nodeSheets';
import { useFilesTranslation } from '../useFilesTranslation';

export function NodeMenuButton(options: NodeMenuOptions) {
  const t = useFilesTranslation();
  const openSheet = useOpenNodeSheet();
  return (
    <IconButton
      icon="more-vert"
      color="secondaryText"
      label={t('actions.menu', { name: options.node.name })}
      onPress={() => openSheet({ type: 'menu', ...options })}
    />
  );
}
