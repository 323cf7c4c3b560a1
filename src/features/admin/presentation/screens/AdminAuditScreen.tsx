import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import {
  Card,
  EmptyState,
  FilterBar,
  FilterChip,
  Header,
  QueryList,
  Screen,
  SearchBar,
  SegmentedControl,
} from '@/components';
import type { AuditAction, ScanReason } from '@/infrastructure/api/generated/schema';

import { useAuditEventsQuery, useScanEventsQuery } from '../../data/adminQueries';
import { AUDIT_ACTIONS, AuditEventRow } from '../components/AuditEventRow';
import { NoResultsState } from '../components/NoResultsState';
import { ScanEventRow } from '../components/ScanEventRow';
import { useAdminTranslation } from '../useAdminTranslation';
import { useSearchInput } from '../useSearchInput';

const SEGMENTS = ['files', 'actions'] as const;
const SCAN_REASONS: readonly ScanReason[] = [
  'virus',
  'extension_blocked',
  'encrypted_archive',
  'scan_incomplete',
  'scanner_unavailable',
];

interface EventListProps {
  schoolId: string;
  searchText: string;
}

export function AdminAuditScreen({ route }: StaticScreenProps<{ schoolId: string }>) {
  const t = useAdminTranslation();
  const { searchText, searchBarProps } = useSearchInput();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('files');
  const [reason, setReason] = useState<ScanReason>();
  const [action, setAction] = useState<AuditAction>();

  return (
    <Screen>
      <Header title={t('audit.title')}>
        <SegmentedControl
          options={SEGMENTS.map((value) => ({ value, label: t(`audit.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
        <SearchBar placeholder={t('audit.search')} {...searchBarProps} />
        <FilterBar>
          {segment === 'files' ? (
            <FilterChip
              title={t('audit.reason')}
              options={SCAN_REASONS.map((value) => ({ value, label: t(`scanReasons.${value}`) }))}
              value={reason}
              onChange={setReason}
            />
          ) : (
            <FilterChip
              title={t('audit.action')}
              options={AUDIT_ACTIONS.map((value) => ({ value, label: t(`auditActions.${value}`) }))}
              value={action}
              onChange={setAction}
            />
          )}
        </FilterBar>
      </Header>
      {segment === 'files' ? (
        <ScanEventList {...route.params} searchText={searchText} reason={reason} />
      ) : (
        <AuditEventList {...route.params} searchText={searchText} action={action} />
      )}
    </Screen>
  );
}

function ScanEventList({ schoolId, searchText, reason }: EventListProps & { reason?: ScanReason }) {
  const t = useAdminTranslation();
  const query = useScanEventsQuery(schoolId, { q: searchText, reason });
  return (
    <QueryList
      query={query}
      items={query.data ?? []}
      getKey={(event) => event.id}
      renderItem={(event) => (
        <Card isPadded={false}>
          <ScanEventRow event={event} />
        </Card>
      )}
      emptyState={
        searchText || reason ? (
          <NoResultsState />
        ) : (
          <EmptyState
            icon="verified-user"
            title={t('audit.emptyTitle')}
            message={t('audit.emptyFiles')}
          />
        )
      }
    />
  );
}

function AuditEventList({
  schoolId,
  searchText,
  action,
}: EventListProps & { action?: AuditAction }) {
  const t = useAdminTranslation();
  const query = useAuditEventsQuery(schoolId, { q: searchText, action });
  return (
    <QueryList
      query={query}
      items={query.data ?? []}
      getKey={(event) => event.id}
      renderItem={(event) => <AuditEventRow event={event} />}
      emptyState={
        searchText || action ? (
          <NoResultsState />
        ) : (
          <EmptyState
            icon="receipt-long"
            title={t('audit.emptyTitle')}
            message={t('audit.emptyActions')}
          />
        )
      }
    />
  );
}
