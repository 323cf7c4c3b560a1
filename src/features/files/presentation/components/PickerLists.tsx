import {
  EmptyState,
  GroupedCard,
  IconTile,
  NextPageFooter,
  QueryContent,
  Row,
  SectionLabel,
} from '@/components';
import { useSharedNodeListQuery } from '@/features/sharing/data/shareQueries';
import { useSpacesQuery } from '@/features/spaces/data/spaceQueries';
import { SpaceIcon } from '@/features/spaces/presentation/components/SpaceIcon';
import type { Node } from '@/infrastructure/api/generated/schema';
import { useCurrentUser } from '@/infrastructure/api/session';

import { useChildrenQuery } from '../../data/nodeQueries';
import { useFilesTranslation } from '../useFilesTranslation';
import { FileIcon } from './FileIcon';

const TILE_SIZE = 40;

interface PickerListProps {
  isListed: (node: Node) => boolean;
  onOpenFolder: (folderId: string) => void;
  onSelectFile: (file: Node) => void;
}

export function PickerLocations(props: PickerListProps) {
  const t = useFilesTranslation();
  const { rootNodeId } = useCurrentUser();
  const spaces = useSpacesQuery().data ?? [];
  const sharedQuery = useSharedNodeListQuery('received');
  const sharedNodes = sharedQuery.data?.map(({ node }) => node) ?? [];
  return (
    <>
      <GroupedCard>
        <Row
          title={t('myFiles')}
          leading={<IconTile icon="person" size={TILE_SIZE} />}
          indicator="chevron"
          onPress={() => props.onOpenFolder(rootNodeId)}
        />
        {spaces.map((space) => (
          <Row
            key={space.id}
            title={space.name}
            leading={<SpaceIcon type={space.type} size={TILE_SIZE} />}
            indicator="chevron"
            onPress={() => props.onOpenFolder(space.rootNodeId)}
          />
        ))}
      </GroupedCard>
      {sharedNodes.some(props.isListed) && (
        <>
          <SectionLabel>{t('sharedWithMe')}</SectionLabel>
          <PickerRows nodes={sharedNodes} {...props} />
        </>
      )}
      {sharedQuery.hasNextPage && <NextPageFooter query={sharedQuery} />}
    </>
  );
}

export function PickerChildren({
  folderId,
  mode,
  ...props
}: PickerListProps & { folderId: string; mode: 'folder' | 'file' }) {
  const t = useFilesTranslation();
  const query = useChildrenQuery(folderId);
  // Folders come first, so no folder follows the first file.
  const hasMoreRows =
    query.hasNextPage && (mode === 'file' || query.data?.at(-1)?.kind === 'folder');
  return (
    <>
      <QueryContent query={query}>
        {(nodes) =>
          nodes.some(props.isListed) ? (
            <PickerRows nodes={nodes} {...props} />
          ) : (
            <EmptyState
              icon="folder"
              message={t(mode === 'folder' ? 'picker.noFolders' : 'picker.noFiles')}
            />
          )
        }
      </QueryContent>
      {hasMoreRows && <NextPageFooter query={query} />}
    </>
  );
}

function PickerRows({
  nodes,
  isListed,
  onOpenFolder,
  onSelectFile,
}: PickerListProps & { nodes: readonly Node[] }) {
  return (
    <GroupedCard>
      {nodes.filter(isListed).map((node) => (
        <Row
          key={node.id}
          isFileName
          title={node.name}
          leading={<FileIcon name={node.name} kind={node.kind} size={TILE_SIZE} />}
          indicator={node.kind === 'folder' ? 'chevron' : undefined}
          onPress={() => (node.kind === 'folder' ? onOpenFolder(node.id) : onSelectFile(node))}
        />
      ))}
    </GroupedCard>
  );
}
