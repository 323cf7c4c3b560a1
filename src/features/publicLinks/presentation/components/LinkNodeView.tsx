import { parseISO } from 'date-fns/parseISO';

import { Button, Footer, Header, Screen } from '@/components';
import { useOpenIn } from '@/features/offline/presentation/useOpenIn';
import type { PublicNode } from '@/infrastructure/api/generated/schema';
import { useFormatters } from '@/infrastructure/localization';

import { buildLinkHeaders, type LinkAccess } from '../../data/publicLinkQueries';
import { usePublicLinksTranslation } from '../usePublicLinksTranslation';
import { LinkFilePreview } from './LinkFilePreview';
import { LinkFolderList } from './LinkFolderList';

export type LinkNodeProps = { access: LinkAccess; node: PublicNode };

export function LinkNodeView({ access, node }: LinkNodeProps) {
  const t = usePublicLinksTranslation();
  const { formatByteCount, formatDate } = useFormatters();
  const { openDownload } = useOpenIn();
  const isFolder = node.kind === 'folder';
  const canDownload = access.permission === 'download';
  const details = [
    !isFolder && formatByteCount(node.sizeBytes),
    !canDownload && t('viewOnly'),
    t('validUntil', { date: formatDate(parseISO(access.expiryDate)) }),
  ];

  function downloadNode() {
    const file = isFolder
      ? { name: `${node.name}.zip`, mimeType: 'application/zip' }
      : { name: node.name, mimeType: node.mime, sizeBytes: node.sizeBytes };
    const url = `/public/${access.token}/nodes/${node.id}/content`;
    void openDownload({ ...file, url, headers: buildLinkHeaders(access) });
  }

  const footer = canDownload && (
    <Footer>
      <Button
        icon="download"
        label={t(isFolder ? 'downloadAll' : 'download')}
        onPress={downloadNode}
      />
    </Footer>
  );
  return (
    <Screen>
      <Header title={node.name} subtitle={details.filter(Boolean).join(' · ')} />
      {isFolder ? (
        <LinkFolderList access={access} node={node} footer={footer} />
      ) : (
        <>
          <LinkFilePreview access={access} node={node} />
          {footer}
        </>
      )}
    </Screen>
  );
}
