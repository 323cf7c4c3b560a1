import { useState } from 'react';

import {
  EmptyState,
  Header,
  IconButton,
  OptionSheet,
  QueryContent,
  Screen,
  ScrollContent,
} from '@/components';
import { useCurrentUser } from '@/infrastructure/api/session';

import { useSchoolOverviewQuery } from '../../data/adminQueries';
import { OverviewSections } from '../components/OverviewSections';
import { useAdminTranslation } from '../useAdminTranslation';

export function AdminPortalScreen() {
  const t = useAdminTranslation();
  const schools = useCurrentUser().schools.filter(({ role }) => role === 'admin');
  const [schoolId, setSchoolId] = useState<string>();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const school = schools.find(({ id }) => id === schoolId) ?? schools[0];

  return (
    <Screen>
      <Header
        title={t('title')}
        subtitle={school?.name}
        actions={
          schools.length > 1 && (
            <IconButton
              icon="swap-horiz"
              label={t('switchSchool')}
              onPress={() => setIsSwitcherOpen(true)}
            />
          )
        }
      />
      {school ? (
        <SchoolOverview schoolId={school.id} />
      ) : (
        <ScrollContent>
          <EmptyState icon="lock" message={t('adminsOnly')} />
        </ScrollContent>
      )}
      {isSwitcherOpen && (
        <OptionSheet
          title={t('switchSchool')}
          options={schools.map(({ id, name }) => ({ value: id, label: name }))}
          value={school?.id}
          onSelect={setSchoolId}
          onClose={() => setIsSwitcherOpen(false)}
        />
      )}
    </Screen>
  );
}

function SchoolOverview({ schoolId }: { schoolId: string }) {
  const query = useSchoolOverviewQuery(schoolId);
  return (
    <ScrollContent onRefresh={query.refetch}>
      <QueryContent query={query}>
        {(overview) => <OverviewSections schoolId={schoolId} overview={overview} />}
      </QueryContent>
    </ScrollContent>
  );
}
