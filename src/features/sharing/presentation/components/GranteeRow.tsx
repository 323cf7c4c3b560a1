import { Avatar, IconTile, Row, type RowProps } from '@/components';
import type { Grantee } from '@/infrastructure/api/generated/schema';
import { fileTypeTints } from '@/infrastructure/theme';

import { useGranteeLabels } from '../useGranteeLabels';

export const GRANTEE_ICON_SIZE = 40;

interface GranteeRowProps extends Omit<RowProps, 'title' | 'subtitle' | 'leading'> {
  grantee: Grantee;
}

export function GranteeRow({ grantee, ...rowProps }: GranteeRowProps) {
  const { getGranteeName, getGranteeDetails } = useGranteeLabels();
  return (
    <Row
      {...rowProps}
      title={getGranteeName(grantee)}
      subtitle={getGranteeDetails(grantee)}
      leading={<GranteeIcon grantee={grantee} />}
    />
  );
}

function GranteeIcon({ grantee }: { grantee: Grantee }) {
  switch (grantee.type) {
    case 'class':
      return (
        <IconTile icon="school" tint={fileTypeTints.folder} size={GRANTEE_ICON_SIZE} isRound />
      );
    case 'space':
      return <IconTile icon="groups" tint={fileTypeTints.image} size={GRANTEE_ICON_SIZE} isRound />;
    default:
      return <Avatar userId={grantee.id} name={grantee.name} size={GRANTEE_ICON_SIZE} />;
  }
}
