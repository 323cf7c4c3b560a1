import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { Header, QueryFallbackScreen, Screen, UnderlinedTabs } from '@/components';
import { CommentThread } from '@/features/comments/presentation/components/CommentThread';
import { useIsUnsentNode } from '@/features/sync/data/queueHooks';
import { SyncBanner } from '@/features/sync/presentation/components/SyncBanner';
import { VersionList } from '@/features/versions/presentation/components/VersionList';

import { useNodeQuery } from '../../data/nodeQueries';
import { FileOverview } from '../components/FileOverview';
import { NodeMenuButton } from '../components/NodeMenuButton';
import { useFilesTranslation } from '../useFilesTranslation';

type DetailTab = 'overview' | 'comments' | 'versions';

export type FileDetailParams = { nodeId: string; tab?: DetailTab };

export function FileDetailScreen({ route }: StaticScreenProps<FileDetailParams>) {
  const t = useFilesTranslation();
  const navigation = useNavigation();
  const query = useNodeQuery(route.params.nodeId);
  const isUnsent = useIsUnsentNode(route.params.nodeId);
  const node = query.data;

  if (!node) return <QueryFallbackScreen query={query} />;

  const commentCountSuffix = node.commentCount ? ` · ${node.commentCount}` : '';
  const tabs: { value: DetailTab; label: string }[] = [
    { value: 'overview', label: t('detail.overview') },
  ];
  if (node.capabilities.canComment && !isUnsent) {
    tabs.push({ value: 'comments', label: t('detail.comments') + commentCountSuffix });
  }
  if (node.capabilities.canEdit && !isUnsent) {
    tabs.push({ value: 'versions', label: t('detail.versions') });
  }
  const activeTab = tabs.find(({ value }) => value === route.params.tab)?.value ?? 'overview';

  return (
    <Screen>
      <Header
        title={node.name}
        actions={<NodeMenuButton node={node} onTrash={navigation.goBack} />}
        tabs={
          tabs.length > 1 && (
            <UnderlinedTabs
              options={tabs}
              value={activeTab}
              onChange={(tab) => navigation.dispatch(CommonActions.setParams({ tab }))}
            />
          )
        }
      />
      <SyncBanner />
      {activeTab === 'overview' && <FileOverview node={node} onRefresh={query.refetch} />}
      {activeTab === 'comments' && <CommentThread node={node} />}
      {activeTab === 'versions' && <VersionList node={node} />}
    </Screen>
  );
}
