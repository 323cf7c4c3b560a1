import type { StaticScreenProps } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Header, IconButton, QueryFallbackScreen, Screen } from '@/components';
import { useOpenIn } from '@/features/offline/presentation/useOpenIn';

import { useNodeQuery } from '../../data/nodeQueries';
import { FilePreview } from '../preview/FilePreview';
import { useFilesTranslation } from '../useFilesTranslation';

export function FilePreviewScreen({ route }: StaticScreenProps<{ nodeId: string }>) {
  const t = useFilesTranslation();
  const { openNode } = useOpenIn();
  const query = useNodeQuery(route.params.nodeId);
  const node = query.data;

  if (!node) return <QueryFallbackScreen query={query} />;
  return (
    <Screen>
      <Header
        title={node.name}
        actions={
          <IconButton
            icon="open-in-new"
            label={t('actions.openIn')}
            onPress={() => openNode(node)}
          />
        }
      />
      <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.preview}>
        <FilePreview node={node} isInteractive />
      </SafeAreaView>
    </Screen>
  );
}

const styles = StyleSheet.create({ preview: { flex: 1 } });
