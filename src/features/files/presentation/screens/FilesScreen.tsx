import { useState } from 'react';

import { Header, Screen, SegmentedControl } from '@/components';
import { NotificationButton } from '@/features/notifications/presentation/components/NotificationButton';
import { OfflineNodeList } from '@/features/offline/presentation/components/OfflineNodeList';
import { SharedNodeList } from '@/features/sharing/presentation/components/SharedNodeList';
import { SyncBanner } from '@/features/sync/presentation/components/SyncBanner';
import { queryKeys } from '@/infrastructure/api/queryKeys';
import { useCurrentUser, useSession } from '@/infrastructure/api/session';

import { FolderContent } from '../components/FolderContent';
import { QuotaBar, QuotaWarning } from '../components/QuotaBar';
import { SortButton } from '../components/SortButton';
import { useFilesTranslation } from '../useFilesTranslation';

const SEGMENTS = ['mine', 'shared', 'offline'] as const;

export function FilesScreen() {
  const t = useFilesTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('mine');
  return (
    <Screen>
      <Header
        isRoot
        title={t('title')}
        actions={
          <>
            {segment === 'mine' && <SortButton />}
            <NotificationButton />
          </>
        }
      >
        <SegmentedControl
          options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      </Header>
      <SyncBanner />
      {segment === 'mine' && <MyFiles />}
      {segment === 'shared' && <SharedNodeList />}
      {segment === 'offline' && <OfflineNodeList />}
    </Screen>
  );
}

function MyFiles() {
  const user = useCurrentUser();
  const { queryClient } = useSession();
  return (
    <FolderContent
      folderId={user.rootNodeId}
      header={
        <>
          <QuotaBar quota={user} />
          <QuotaWarning quota={user} />
        </>
      }
      onRefresh={() => queryClient.invalidateQueries({ queryKey: queryKeys.me })}
    />
  );
}
