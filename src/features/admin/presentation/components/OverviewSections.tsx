import { useNavigation } from '@react-navigation/native';

import { Banner, GroupedCard, Row, SectionLabel } from '@/components';
import type { SchoolOverview } from '@/infrastructure/api/generated/schema';

import { useAdminTranslation } from '../useAdminTranslation';
import { DirectorySyncRow, PendingSyncCard } from './DirectorySync';
import { FullestDrives } from './FullestDrives';
import { ScanEventRow } from './ScanEventRow';
import { StorageChart } from './StorageChart';

const PORTAL_SECTIONS = [
  { route: 'AdminSettings', name: 'settings', icon: 'tune' },
  { route: 'AdminUsers', name: 'users', icon: 'person' },
  { route: 'AdminSpaces', name: 'spaces', icon: 'groups' },
  { route: 'AdminLinks', name: 'links', icon: 'link' },
  { route: 'AdminAudit', name: 'audit', icon: 'receipt-long' },
] as const;

interface OverviewSectionsProps {
  schoolId: string;
  overview: SchoolOverview;
}

export function OverviewSections({ schoolId, overview }: OverviewSectionsProps) {
  const t = useAdminTranslation();
  const navigation = useNavigation();
  const { pendingDeactivationCount, unmanagedSpaceCount, recentBlockedFiles } = overview;

  return (
    <>
      {pendingDeactivationCount > 0 && (
        <PendingSyncCard schoolId={schoolId} userCount={pendingDeactivationCount} />
      )}
      {unmanagedSpaceCount > 0 && (
        <Banner
          isInline
          icon="warning"
          message={t('overview.unmanagedSpaces', { count: unmanagedSpaceCount })}
          action={{
            label: t('overview.show'),
            onPress: () => navigation.navigate('AdminSpaces', { schoolId }),
          }}
        />
      )}

      <SectionLabel>{t('overview.storage')}</SectionLabel>
      <StorageChart usages={overview.storage} />

      <SectionLabel>{t('overview.manage')}</SectionLabel>
      <GroupedCard>
        {PORTAL_SECTIONS.map(({ route, name, icon }) => (
          <Row
            key={route}
            icon={icon}
            title={t(`${name}.title`)}
            subtitle={t(`${name}.description`)}
            indicator="chevron"
            onPress={() => navigation.navigate(route, { schoolId })}
          />
        ))}
      </GroupedCard>

      {overview.fullestDrives.length > 0 && <FullestDrives drives={overview.fullestDrives} />}

      <SectionLabel>{t('overview.blockedFiles')}</SectionLabel>
      <GroupedCard>
        {recentBlockedFiles.map((event) => (
          <ScanEventRow key={event.id} event={event} />
        ))}
        {recentBlockedFiles.length === 0 && (
          <Row icon="verified-user" title={t('overview.noBlockedFiles')} />
        )}
      </GroupedCard>

      <SectionLabel>{t('sync.title')}</SectionLabel>
      <GroupedCard>
        <DirectorySyncRow sync={overview.lastSync} />
      </GroupedCard>
    </>
  );
}
