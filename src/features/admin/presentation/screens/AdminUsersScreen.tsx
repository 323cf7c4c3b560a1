import type { StaticScreenProps } from '@react-navigation/native';
import { xor } from 'es-toolkit';
import { useState } from 'react';

import {
  Button,
  Footer,
  Header,
  IconButton,
  QueryList,
  Screen,
  SearchBar,
  useActionRunner,
} from '@/components';
import type { SchoolUser } from '@/infrastructure/api/generated/schema';

import { useSchoolUsersQuery, type UserFilters } from '../../data/adminQueries';
import { NoResultsState } from '../components/NoResultsState';
import { QuotaSheet, type QuotaEdit } from '../components/QuotaSheet';
import { SchoolUserRow } from '../components/SchoolUserRow';
import { UserActionSheet } from '../components/UserActionSheet';
import { UserFilterBar } from '../components/UserFilterBar';
import { useAdminTranslation } from '../useAdminTranslation';
import { useSearchInput } from '../useSearchInput';

export type AdminUsersParams = { schoolId: string } & Pick<UserFilters, 'state'>;

export function AdminUsersScreen({ route }: StaticScreenProps<AdminUsersParams>) {
  const { schoolId, state } = route.params;
  const t = useAdminTranslation();
  const runAction = useActionRunner();
  const { searchText, searchBarProps } = useSearchInput();
  const [filters, setFilters] = useState<UserFilters>({ state });
  const query = useSchoolUsersQuery(schoolId, { ...filters, q: searchText });
  // Undefined outside the selection mode.
  const [selectedIds, setSelectedIds] = useState<string[]>();
  const [menuUser, setMenuUser] = useState<SchoolUser>();
  const [quotaEdit, setQuotaEdit] = useState<QuotaEdit>();

  async function selectAllUsers() {
    let result: Pick<typeof query, 'data' | 'hasNextPage'> = query;
    while (result.hasNextPage) result = await query.fetchNextPage({ throwOnError: true });
    setSelectedIds(result.data?.map((user) => user.id));
  }

  function handlePress(user: SchoolUser) {
    if (selectedIds) setSelectedIds(xor(selectedIds, [user.id]));
    else setMenuUser(user);
  }

  const selectionHeaderProps = selectedIds && {
    title: t('users.selectedCount', { count: selectedIds.length }),
    leading: (
      <IconButton
        icon="close"
        label={t('users.endSelection')}
        onPress={() => setSelectedIds(undefined)}
      />
    ),
    actions: (
      <IconButton
        icon="select-all"
        label={t('users.selectAll')}
        onPress={() => runAction(selectAllUsers)}
      />
    ),
  };

  return (
    <Screen>
      <Header
        title={t('users.title')}
        actions={
          <IconButton
            icon="checklist"
            label={t('users.select')}
            onPress={() => setSelectedIds([])}
          />
        }
        {...selectionHeaderProps}
      >
        <SearchBar placeholder={t('users.search')} {...searchBarProps} />
        <UserFilterBar schoolId={schoolId} filters={filters} onChange={setFilters} />
      </Header>
      <QueryList
        query={query}
        items={query.data ?? []}
        getKey={(user) => user.id}
        renderItem={(user) => (
          <SchoolUserRow
            user={user}
            isChecked={selectedIds?.includes(user.id)}
            onPress={() => handlePress(user)}
            onLongPress={() => setSelectedIds(selectedIds ?? [user.id])}
          />
        )}
        emptyState={<NoResultsState />}
      />
      {selectedIds && (
        <Footer>
          <Button
            label={t('quota.change')}
            isDisabled={selectedIds.length === 0}
            onPress={() =>
              setQuotaEdit({
                subject: { userIds: selectedIds },
                subjectName: t('users.count', { count: selectedIds.length }),
              })
            }
          />
        </Footer>
      )}
      {menuUser && (
        <UserActionSheet
          user={menuUser}
          onEditQuota={setQuotaEdit}
          onClose={() => setMenuUser(undefined)}
        />
      )}
      {quotaEdit && (
        <QuotaSheet
          {...quotaEdit}
          onSaved={() => setSelectedIds(undefined)}
          onClose={() => setQuotaEdit(undefined)}
        />
      )}
    </Screen>
  );
}
