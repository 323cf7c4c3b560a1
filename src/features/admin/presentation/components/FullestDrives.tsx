import { useState } from 'react';

import { Avatar, GroupedCard, Row, SectionLabel } from '@/components';
import type { DriveUsage } from '@/infrastructure/api/generated/schema';

import { useAdminTranslation } from '../useAdminTranslation';
import { QuotaSheet } from './QuotaSheet';
import { UsageBar } from './UsageBar';

export function FullestDrives({ drives }: { drives: readonly DriveUsage[] }) {
  const t = useAdminTranslation();
  const [editedDrive, setEditedDrive] = useState<DriveUsage>();

  return (
    <>
      <SectionLabel>{t('overview.fullestDrives')}</SectionLabel>
      <GroupedCard>
        {drives.map((drive) => (
          <Row
            key={drive.ownerId}
            icon={drive.isSpace ? 'groups' : undefined}
            leading={
              !drive.isSpace && <Avatar userId={drive.ownerId} name={drive.name} size={36} />
            }
            title={drive.name}
            indicator="chevron"
            onPress={() => setEditedDrive(drive)}
          >
            <UsageBar {...drive} />
          </Row>
        ))}
      </GroupedCard>
      {editedDrive && (
        <QuotaSheet
          subject={
            editedDrive.isSpace
              ? { spaceId: editedDrive.ownerId }
              : { userIds: [editedDrive.ownerId] }
          }
          subjectName={editedDrive.name}
          quotaBytes={editedDrive.quotaBytes}
          onClose={() => setEditedDrive(undefined)}
        />
      )}
    </>
  );
}
