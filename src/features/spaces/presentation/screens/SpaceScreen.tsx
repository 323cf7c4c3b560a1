import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import {
  Banner,
  Header,
  IconButton,
  QueryFallbackScreen,
  Screen,
  SegmentedControl,
} from '@/components';
import { AssignmentList } from '@/features/assignments/presentation/components/AssignmentList';
import { CreateButton } from '@/features/files/presentation/components/CreateButton';
import { FolderContent } from '@/features/files/presentation/components/FolderContent';
import { QuotaBar, QuotaWarning } from '@/features/files/presentation/components/QuotaBar';
import { SortButton } from '@/features/files/presentation/components/SortButton';
import { SyncBanner } from '@/features/sync/presentation/components/SyncBanner';
import type { Space } from '@/infrastructure/api/generated/schema';
import { useCurrentUser } from '@/infrastructure/api/session';

import { useSpaceQuery } from '../../data/spaceQueries';
import { AddMembersFlow } from '../components/AddMembersFlow';
import { useSpacesTranslation } from '../useSpacesTranslation';

const SEGMENTS = ['files', 'assignments'] as const;

export function SpaceScreen({ route }: StaticScreenProps<{ spaceId: string }>) {
  const { spaceId } = route.params;
  const t = useSpacesTranslation();
  const navigation = useNavigation();
  const query = useSpaceQuery(spaceId);
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('files');
  const space = query.data;

  if (!space) return <QueryFallbackScreen query={query} />;

  return (
    <Screen>
      <Header
        title={space.name}
        subtitle={t('memberCount', { count: space.memberCount })}
        actions={
          <>
            <CreateButton folderId={space.rootNodeId} />
            {segment === 'files' && <SortButton />}
            <IconButton
              icon="settings"
              label={t('settings.title')}
              onPress={() => navigation.navigate('SpaceSettings', { spaceId })}
            />
          </>
        }
      >
        {space.type === 'class' && (
          <SegmentedControl
            options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
            value={segment}
            onChange={setSegment}
          />
        )}
      </Header>
      <SyncBanner />
      {segment === 'files' ? (
        <FolderContent
          folderId={space.rootNodeId}
          header={space.myRole !== 'viewer' && <SpaceStatus space={space} />}
          onRefresh={query.refetch}
        />
      ) : (
        <AssignmentList spaceId={spaceId} canManage={space.myRole === 'manager'} />
      )}
    </Screen>
  );
}

function SpaceStatus({ space }: { space: Space }) {
  const t = useSpacesTranslation();
  const user = useCurrentUser();
  const needsMembers = space.myRole === 'manager' && space.memberCount === 1;
  return (
    <>
      <QuotaBar quota={space} />
      <QuotaWarning quota={space} spaceId={space.id} />
      <AddMembersFlow spaceId={space.id} memberIds={[user.id]}>
        {(startFlow) =>
          needsMembers && (
            <Banner
              isInline
              tone="primary"
              icon="person-add"
              message={t('onlyMember')}
              action={{
                label: t('members.addShort'),
                accessibilityLabel: t('members.add'),
                onPress: startFlow,
              }}
            />
          )
        }
      </AddMembersFlow>
    </>
  );
}
