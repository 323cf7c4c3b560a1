import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, EmptyState, Header, QueryList, Screen } from '@/components';
import { OpenAssignments } from '@/features/assignments/presentation/components/OpenAssignments';
import { SyncBanner } from '@/features/sync/presentation/components/SyncBanner';
import { useCurrentUser } from '@/infrastructure/api/session';

import { useSpacesQuery } from '../../data/spaceQueries';
import { NewSpaceSheet } from '../components/NewSpaceSheet';
import { SpaceRow } from '../components/SpaceRow';
import { SPACE_TYPES } from '../components/SpaceIcon';
import { useSpacesTranslation } from '../useSpacesTranslation';

export function SpacesScreen() {
  const t = useSpacesTranslation();
  const query = useSpacesQuery();
  const canCreate = useCurrentUser().role !== 'student';
  const [isCreating, setIsCreating] = useState(false);
  const spaces = SPACE_TYPES.flatMap(
    (type) => query.data?.filter((space) => space.type === type) ?? [],
  );
  const createAction = {
    icon: 'add',
    label: t('newSpace'),
    onPress: () => setIsCreating(true),
  } as const;

  return (
    <Screen>
      <Header
        isRoot
        title={t('title')}
        actions={
          canCreate && (
            <View style={styles.headerChip}>
              <Chip {...createAction} />
            </View>
          )
        }
      />
      <SyncBanner />
      <QueryList
        query={query}
        items={spaces}
        getKey={(space) => space.id}
        getSectionTitle={(space) => t(`types.${space.type}.section`)}
        renderItem={(space) => <SpaceRow space={space} />}
        header={!canCreate && <OpenAssignments />}
        emptyState={
          <EmptyState
            icon="groups"
            title={t('emptyTitle')}
            message={t(canCreate ? 'emptyForStaff' : 'emptyForStudents')}
            action={canCreate ? createAction : undefined}
          />
        }
      />
      {isCreating && <NewSpaceSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ headerChip: { marginRight: 10 } });
