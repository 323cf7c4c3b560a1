import { Avatar, Badge, CardRow, CheckIcon, type RowProps } from '@/components';
import type { SchoolUser } from '@/infrastructure/api/generated/schema';

import { useAdminTranslation } from '../useAdminTranslation';
import { UsageBar } from './UsageBar';

interface SchoolUserRowProps extends Pick<RowProps, 'onPress' | 'onLongPress'> {
  user: SchoolUser;
  /** Undefined outside the selection mode. */
  isChecked?: boolean;
}

export function SchoolUserRow({ user, isChecked, ...rowProps }: SchoolUserRowProps) {
  const t = useAdminTranslation();
  const isSelectable = isChecked !== undefined;
  return (
    <CardRow
      {...rowProps}
      role={isSelectable ? 'checkbox' : 'button'}
      isChecked={isChecked}
      leading={<Avatar userId={user.id} name={user.displayName} />}
      title={user.displayName}
      subtitle={
        <>
          <Badge tone="primary" label={[t(`roles.${user.role}`), ...user.classNames].join(' · ')} />
          {user.state !== 'active' && (
            <Badge tone="warning" icon="person-off" label={t(`users.states.${user.state}`)} />
          )}
        </>
      }
      value={isSelectable && <CheckIcon isChecked={isChecked} />}
      indicator={isSelectable ? undefined : 'chevron'}
    >
      <UsageBar {...user} />
    </CardRow>
  );
}
