import { groupBy } from 'es-toolkit';

import { EmptyState, GroupedCard, QueryList, Text } from '@/components';
import { useIsOnline } from '@/infrastructure/api/connectivity';
import type { Node } from '@/infrastructure/api/generated/schema';
import { useFormatters } from '@/infrastructure/localization';

import { useVersionsQuery } from '../../data/versionQueries';
import { useVersionsTranslation } from '../useVersionsTranslation';
import { UploadVersionButton } from './UploadVersionButton';
import { VersionRow } from './VersionRow';

/** A file's versions, newest first, in one card per day. */
export function VersionList({ node }: { node: Node }) {
  const t = useVersionsTranslation();
  const query = useVersionsQuery(node.id);
  const isOnline = useIsOnline();
  const { formatDay } = useFormatters();
  const versionsByDay = groupBy(query.data ?? [], (version) => formatDay(version.createdAt));

  return (
    <QueryList
      query={query}
      items={Object.entries(versionsByDay)}
      getKey={([day]) => day}
      getSectionTitle={([day]) => day}
      renderItem={([, versions]) => (
        <GroupedCard>
          {versions.map((version) => (
            <VersionRow key={version.id} node={node} version={version} />
          ))}
        </GroupedCard>
      )}
      header={<UploadVersionButton node={node} />}
      footer={
        <Text variant="secondary" align="center">
          {t(isOnline ? 'hint' : 'offline')}
        </Text>
      }
      emptyState={<EmptyState icon="history" message={t('empty')} />}
    />
  );
}
