import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import {
  ActionSheet,
  Badge,
  CardRow,
  EmptyState,
  Header,
  QueryList,
  Screen,
  SearchBar,
  useActionRunner,
  useOfflineReason,
} from '@/components';
import { SpaceIcon } from '@/features/spaces/presentation/components/SpaceIcon';
import type { SchoolSpace } from '@/infrastructure/api/generated/schema';
import { useFormatters } from '@/infrastructure/localization';

import { useRestoreSpaceMutation } from '../../data/adminMutations';
import { useSchoolSpacesQuery } from '../../data/adminQueries';
import { ManagerSheet } from '../components/ManagerSheet';
import { NoResultsState } from '../components/NoResultsState';
import { QuotaSheet } from '../components/QuotaSheet';
import { UsageBar } from '../components/UsageBar';
import { useAdminTranslation } from '../useAdminTranslation';
import { useSearchInput } from '../useSearchInput';

interface OpenSheet {
  name: 'actions' | 'quota' | 'manager';
  space: SchoolSpace;
}

export function AdminSpacesScreen({ route }: StaticScreenProps<{ schoolId: string }>) {
  const { schoolId } = route.params;
  const t = useAdminTranslation();
  const { searchText, searchBarProps } = useSearchInput();
  const query = useSchoolSpacesQuery(schoolId, searchText);
  const [sheet, setSheet] = useState<OpenSheet>();
  const closeSheet = () => setSheet(undefined);

  return (
    <Screen>
      <Header title={t('spaces.title')}>
        <SearchBar placeholder={t('spaces.search')} {...searchBarProps} />
      </Header>
      <QueryList
        query={query}
        items={query.data ?? []}
        getKey={(space) => space.id}
        renderItem={(space) => <SpaceRow space={space} onOpenSheet={setSheet} />}
        emptyState={
          searchText ? (
            <NoResultsState />
          ) : (
            <EmptyState
              icon="groups"
              title={t('spaces.emptyTitle')}
              message={t('spaces.emptyMessage')}
            />
          )
        }
      />
      {sheet?.name === 'actions' && (
        <SpaceActionSheet space={sheet.space} onOpenSheet={setSheet} onClose={closeSheet} />
      )}
      {sheet?.name === 'quota' && (
        <QuotaSheet
          subject={{ spaceId: sheet.space.id }}
          subjectName={sheet.space.name}
          quotaBytes={sheet.space.quotaBytes}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'manager' && (
        <ManagerSheet schoolId={schoolId} space={sheet.space} onClose={closeSheet} />
      )}
    </Screen>
  );
}

interface SpaceProps {
  space: SchoolSpace;
  onOpenSheet: (sheet: OpenSheet) => void;
}

function SpaceRow({ space, onOpenSheet }: SpaceProps) {
  const t = useAdminTranslation();
  const { formatDay } = useFormatters();

  function renderSubtitle() {
    if (space.deletedAt) {
      const label = t('spaces.deletedAt', { date: formatDay(space.deletedAt) });
      return <Badge tone="error" icon="delete" label={label} />;
    }
    if (space.managerNames.length === 0) {
      return <Badge tone="warning" icon="warning" label={t('spaces.unmanaged')} />;
    }
    return space.managerNames.join(', ');
  }

  return (
    <CardRow
      leading={<SpaceIcon type={space.type} />}
      title={space.name}
      subtitle={renderSubtitle()}
      indicator="chevron"
      onPress={() => onOpenSheet({ name: 'actions', space })}
    >
      <UsageBar {...space} />
    </CardRow>
  );
}

function SpaceActionSheet({ space, onOpenSheet, onClose }: SpaceProps & { onClose: () => void }) {
  const t = useAdminTranslation();
  const runAction = useActionRunner();
  const disabledReason = useOfflineReason();
  const restoreMutation = useRestoreSpaceMutation();
  const isDeleted = space.deletedAt !== null;

  return (
    <ActionSheet
      title={space.name}
      leading={<SpaceIcon type={space.type} />}
      onClose={onClose}
      actions={[
        {
          label: t('spaces.restore'),
          icon: 'restore',
          disabledReason,
          isHidden: !isDeleted,
          onPress: () =>
            runAction(() => restoreMutation.mutateAsync(space.id), {
              successMessage: t('spaces.restored'),
            }),
        },
        {
          label: t('spaces.assignManager'),
          icon: 'manage-accounts',
          disabledReason,
          isHidden: isDeleted || space.managerNames.length > 0,
          onPress: () => onOpenSheet({ name: 'manager', space }),
        },
        {
          label: t('quota.change'),
          icon: 'data-usage',
          disabledReason,
          isHidden: isDeleted,
          onPress: () => onOpenSheet({ name: 'quota', space }),
        },
      ]}
    />
  );
}
