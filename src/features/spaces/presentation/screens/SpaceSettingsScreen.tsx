import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import {
  Banner,
  Card,
  GroupedCard,
  Header,
  QueryContent,
  Row,
  Screen,
  ScrollContent,
  useActionRunner,
} from '@/components';
import { QuotaBar } from '@/features/files/presentation/components/QuotaBar';
import { useIsOnline } from '@/infrastructure/api/connectivity';
import type { Space } from '@/infrastructure/api/generated/schema';
import { useCurrentUser } from '@/infrastructure/api/session';
import { useFormatters } from '@/infrastructure/localization';

import { useRemoveMemberMutation } from '../../data/spaceMutations';
import { useSpaceQuery } from '../../data/spaceQueries';
import { DeleteSpaceSheet } from '../components/DeleteSpaceSheet';
import { MemberList } from '../components/MemberList';
import { RenameSpaceSheet } from '../components/RenameSpaceSheet';
import { SpaceQuotaSheet } from '../components/SpaceQuotaSheet';
import { SpaceIcon } from '../components/SpaceIcon';
import { useSpacesTranslation } from '../useSpacesTranslation';

export function SpaceSettingsScreen({ route }: StaticScreenProps<{ spaceId: string }>) {
  const t = useSpacesTranslation();
  const query = useSpaceQuery(route.params.spaceId);
  const isOnline = useIsOnline();
  const canManage = query.data?.myRole === 'manager' && isOnline;
  return (
    <Screen>
      <Header title={t('settings.title')} />
      {!isOnline && <Banner icon="cloud-off" message={t('settings.offline')} />}
      <ScrollContent onRefresh={query.refetch}>
        <QueryContent query={query}>
          {(space) => (
            <>
              <GeneralSettings space={space} canManage={canManage} />
              <MemberList spaceId={space.id} canManage={canManage} />
              {space.canLeave && <ExitActions space={space} isDisabled={!isOnline} />}
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}

function GeneralSettings({ space, canManage }: { space: Space; canManage: boolean }) {
  const t = useSpacesTranslation();
  const navigation = useNavigation();
  const { formatByteCount } = useFormatters();
  const [openSheet, setOpenSheet] = useState<'name' | 'quota' | null>(null);
  return (
    <>
      <Card isPadded={false}>
        <Row
          title={space.name}
          subtitle={`${t(`types.${space.type}.label`)} · ${t('memberCount', { count: space.memberCount })}`}
          leading={<SpaceIcon type={space.type} size={56} />}
        >
          {space.myRole !== 'viewer' && <QuotaBar quota={space} />}
        </Row>
      </Card>
      {space.myRole !== 'viewer' && (
        <GroupedCard>
          {canManage && (
            <Row
              icon="edit"
              title={t('name.rename')}
              indicator="chevron"
              onPress={() => setOpenSheet('name')}
            />
          )}
          {canManage && (
            <Row
              icon="storage"
              title={t('quota.title')}
              value={formatByteCount(space.quotaBytes)}
              indicator="chevron"
              onPress={() => setOpenSheet('quota')}
            />
          )}
          <Row
            icon="delete"
            title={t('settings.trash')}
            indicator="chevron"
            onPress={() => navigation.navigate('Trash', { spaceId: space.id })}
          />
        </GroupedCard>
      )}
      {openSheet === 'name' && (
        <RenameSpaceSheet space={space} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'quota' && (
        <SpaceQuotaSheet space={space} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}

function ExitActions({ space, isDisabled }: { space: Space; isDisabled: boolean }) {
  const t = useSpacesTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const removal = useRemoveMemberMutation(space.id);
  const runAction = useActionRunner();
  const [isDeleting, setIsDeleting] = useState(false);

  function returnToSpaceList() {
    navigation.navigate(
      'Tabs',
      { screen: 'SpacesTab', params: { screen: 'Spaces', pop: true } },
      { pop: true },
    );
  }

  async function leaveSpace() {
    const hasLeft = await runAction(() => removal.mutateAsync({ id: user.id, type: 'user' }), {
      confirmation: {
        title: t('leave.title', { name: space.name }),
        message: t('leave.message'),
        confirmLabel: t('leave.action'),
        isDestructive: true,
      },
    });
    if (hasLeft) returnToSpaceList();
  }

  return (
    <>
      <GroupedCard>
        <Row
          isDestructive
          isDisabled={isDisabled}
          icon="logout"
          title={t('leave.action')}
          onPress={leaveSpace}
        />
        {space.myRole === 'manager' && (
          <Row
            isDestructive
            isDisabled={isDisabled}
            icon="delete-forever"
            title={t('delete.action')}
            onPress={() => setIsDeleting(true)}
          />
        )}
      </GroupedCard>
      {isDeleting && (
        <DeleteSpaceSheet
          space={space}
          onDeleted={returnToSpaceList}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
