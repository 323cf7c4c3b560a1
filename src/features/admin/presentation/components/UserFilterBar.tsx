import { FilterBar, FilterChip, QueryContent, Text } from '@/components';

import { useSchoolGroupsQuery, type UserFilters } from '../../data/adminQueries';
import { useAdminTranslation } from '../useAdminTranslation';

const ROLES = ['student', 'teacher', 'admin'] as const;
const STATES = ['active', 'pending', 'inactive'] as const;

interface UserFilterBarProps {
  schoolId: string;
  filters: UserFilters;
  onChange: (filters: UserFilters) => void;
}

export function UserFilterBar({ schoolId, filters, onChange }: UserFilterBarProps) {
  const t = useAdminTranslation();
  const groupsQuery = useSchoolGroupsQuery(schoolId);
  return (
    <FilterBar>
      <FilterChip
        title={t('users.role')}
        options={ROLES.map((value) => ({ value, label: t(`roles.${value}`) }))}
        value={filters.role}
        onChange={(role) => onChange({ ...filters, role })}
      />
      <FilterChip
        title={t('users.class')}
        options={groupsQuery.data?.map(({ id, name }) => ({ value: id, label: name })) ?? []}
        value={filters.groupId}
        onChange={(groupId) => onChange({ ...filters, groupId })}
      >
        <QueryContent query={groupsQuery}>
          {(groups) =>
            groups.length === 0 && <Text color="secondaryText">{t('users.noClasses')}</Text>
          }
        </QueryContent>
      </FilterChip>
      <FilterChip
        title={t('users.state')}
        options={STATES.map((value) => ({ value, label: t(`users.states.${value}`) }))}
        value={filters.state}
        onChange={(state) => onChange({ ...filters, state })}
      />
    </FilterBar>
  );
}
