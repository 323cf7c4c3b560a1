import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CardRow, EmptyState, QueryList, ScrollContent } from '@/components';
import { FileIcon } from '@/features/files/presentation/components/FileIcon';
import { hasErrorCode } from '@/infrastructure/api/ApiError';
import { useFormatters } from '@/infrastructure/localization';

import { useLinkChildrenQuery } from '../../data/publicLinkQueries';
import { usePublicLinksTranslation } from '../usePublicLinksTranslation';
import { LinkErrorState } from './LinkErrorState';
import type { LinkNodeProps } from './LinkNodeView';

/** `footer` is shown only while the folder has content. */
export function LinkFolderList({
  access,
  node: folder,
  footer,
}: LinkNodeProps & { footer: ReactNode }) {
  const t = usePublicLinksTranslation();
  const { formatByteCount } = useFormatters();
  const navigation = useNavigation();
  const query = useLinkChildrenQuery(access, folder.id);

  if (hasErrorCode(query.error, 'link_unavailable')) {
    return (
      <ScrollContent>
        <LinkErrorState error={query.error} onRetry={query.refetch} />
      </ScrollContent>
    );
  }
  return (
    <>
      <QueryList
        query={query}
        items={query.data ?? []}
        getKey={({ id }) => id}
        renderItem={(node) => (
          <CardRow
            title={node.name}
            isFileName
            subtitle={node.kind === 'folder' ? t('folder') : formatByteCount(node.sizeBytes)}
            leading={<FileIcon name={node.name} kind={node.kind} />}
            indicator="chevron"
            onPress={() =>
              navigation.dispatch(StackActions.push('PublicLinkNode', { access, node }))
            }
          />
        )}
        emptyState={<EmptyState icon="folder" message={t('emptyFolder')} />}
      />
      {Boolean(query.data?.length) && footer}
    </>
  );
}
