import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';

import { Card, Icon, Touchable } from '@/components';
import { OfficePreview } from '@/features/editor/presentation/components/OfficePreview';
import { useIsOnline } from '@/infrastructure/api/connectivity';
import type { Node } from '@/infrastructure/api/generated/schema';
import { createStyleHook, radii, spacing } from '@/infrastructure/theme';

import {
  findPreviewRestriction,
  MAX_AUTOMATIC_PREVIEW_BYTES,
} from '../../domain/previewRestrictions';
import { useFilesTranslation } from '../useFilesTranslation';
import { FilePreview } from './FilePreview';
import { PreviewMessage } from './PreviewMessage';

const WINDOW_HEIGHT_FRACTION = 0.36;

/** Shows the start of the file, and on a press opens it in full screen or in its editor. */
export function PreviewCard({ node }: { node: Node }) {
  const styles = useStyles();
  const t = useFilesTranslation();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const isOnline = useIsOnline();
  const isDocument = node.kind === 'officeDoc';
  const restriction = findPreviewRestriction(node);

  if (restriction) {
    return (
      <Card isPadded={false}>
        <PreviewMessage fileName={node.name} message={t(`preview.${restriction}`)} />
      </Card>
    );
  }
  return (
    <Card isPadded={false} style={{ height: Math.max(220, height * WINDOW_HEIGHT_FRACTION) }}>
      <PreviewContent node={node} />
      {(isOnline || !isDocument) && (
        <Touchable
          aria-label={t('preview.expand')}
          onPress={() =>
            navigation.navigate(isDocument ? 'Editor' : 'FilePreview', { nodeId: node.id })
          }
          style={styles.overlay}
        >
          <View style={styles.expandIcon}>
            <Icon name="open-in-full" size={18} />
          </View>
        </Touchable>
      )}
    </Card>
  );
}

function PreviewContent({ node }: { node: Node }) {
  const t = useFilesTranslation();
  if (node.kind === 'officeDoc') return <OfficePreview node={node} />;
  if (node.sizeBytes > MAX_AUTOMATIC_PREVIEW_BYTES) {
    return <PreviewMessage fileName={node.name} message={t('preview.onDemand')} />;
  }
  return <FilePreview node={node} isInteractive={false} />;
}

const useStyles = createStyleHook((colors) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: spacing.md,
  },
  expandIcon: {
    padding: spacing.sm,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
