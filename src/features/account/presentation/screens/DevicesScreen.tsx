import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';

import {
  Badge,
  CardRow,
  Header,
  IconButton,
  IconTile,
  QueryList,
  Screen,
  Text,
  useActionRunner,
} from '@/components';
import { OfflineBanner } from '@/features/sync/presentation/components/SyncBanner';
import { useIsOnline } from '@/infrastructure/api/connectivity';
import type { Session } from '@/infrastructure/api/generated/schema';
import { useFormatters } from '@/infrastructure/localization';

import { useRevokeSessionMutation, useSessionsQuery } from '../../data/accountQueries';
import { useAccountTranslation } from '../useAccountTranslation';

export function DevicesScreen(): ReactElement {
  const t = useAccountTranslation();
  const query = useSessionsQuery();
  return (
    <Screen>
      <Header title={t('devices.title')} />
      <OfflineBanner />
      <QueryList
        query={query}
        items={partition(query.data ?? [], (session) => session.isCurrent).flat()}
        getKey={(session) => session.id}
        renderItem={(session) => <DeviceRow session={session} />}
        header={<Text variant="secondary">{t('devices.hint')}</Text>}
        // The list always holds this device.
        emptyState={null}
      />
    </Screen>
  );
}

function DeviceRow({ session }: { session: Session }): ReactElement {
  const t = useAccountTranslation();
  const { formatRelativeTime } = useFormatters();
  const runAction = useActionRunner();
  const isOnline = useIsOnline();
  const { mutateAsync: revokeSession } = useRevokeSessionMutation();
  const name = session.deviceName || t('devices.unknown');
  const deviceType = t(session.isTrustedDevice ? 'devices.trusted' : 'devices.shared');

  function confirmAndRevoke(): Promise<boolean> {
    return runAction(() => revokeSession(session.id), {
      confirmation: {
        title: t('devices.confirmTitle', { name }),
        message: t('devices.confirmMessage'),
        confirmLabel: t('signOut.action'),
        isDestructive: true,
      },
      successMessage: t('devices.revoked', { name }),
    });
  }

  return (
    <CardRow
      title={name}
      leading={<IconTile icon={session.isTrustedDevice ? 'smartphone' : 'tablet-mac'} />}
      subtitle={
        session.isCurrent ? (
          <Badge tone="success" icon="check" label={t('devices.current')} />
        ) : (
          `${deviceType} · ${formatRelativeTime(session.lastActiveAt)}`
        )
      }
      trailing={
        !session.isCurrent && (
          <IconButton
            icon="logout"
            color="error"
            label={t('devices.revoke', { name })}
            isDisabled={!isOnline}
            onPress={confirmAndRevoke}
          />
        )
      }
    />
  );
}
