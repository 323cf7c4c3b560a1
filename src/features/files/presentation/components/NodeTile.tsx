import { Image } from 'expo-image';
import { View } from 'react-native';

import type { Node } from '@/infrastructure/api/generated/schema';
import { useAuthorizedSource } from '@/infrastructure/api/session';
import { createStyleHook, radii } from '@/infrastructure/theme';

import { FileIcon } from './FileIcon';

/** The file type's icon, covered by the thumbnail once that has loaded. */
export function NodeTile({ node }: { node: Node }) {
  const styles = useStyles();
  const source = useAuthorizedSource(
    `/nodes/${node.id}/thumbnail?versionId=${node.currentVersionId}`,
  );
  return (
    <View aria-hidden>
      <FileIcon name={node.name} kind={node.kind} />
      {node.hasThumbnail && (
        <Image
          source={source}
          recyclingKey={source.uri}
          contentPosition="top"
          style={styles.thumbnail}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  thumbnail: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
