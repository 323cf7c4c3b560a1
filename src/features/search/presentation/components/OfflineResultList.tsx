import { EmptyState, List } from '@/components';
import { NodeRow } from '@/features/files/presentation/components/NodeRow';
import { useCachedNodes } from '@/features/sync/data/localNodes';

import { filterByName } from '../../domain/nameMatching';
import { useSearchTranslation } from '../useSearchTranslation';

/** Without `text`, lists every cached node. */
export function OfflineResultList({ text }: { text: string }) {
  const t = useSearchTranslation();
  const nodes = filterByName(useCachedNodes(), text).sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );

  return (
    <List
      items={nodes}
      getKey={(node) => node.id}
      getSectionTitle={() => (text ? t('resultCount', { count: nodes.length }) : t('recentFiles'))}
      renderItem={(node) => <NodeRow node={node} />}
      emptyState={
        <EmptyState
          icon="search-off"
          title={t('noResults.title')}
          message={t('offline.noResults')}
        />
      }
    />
  );
}
