import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import {
  Avatar,
  CardRow,
  GroupedCard,
  Header,
  Row,
  Screen,
  ScrollContent,
  SectionLabel,
} from '@/components';
import { SyncBanner } from '@/features/sync/presentation/components/SyncBanner';
import { queryKeys } from '@/infrastructure/api/queryKeys';
import { useCurrentUser } from '@/infrastructure/api/session';

import { MailSwitchRow } from '../components/MailSwitchRow';
import { StorageCard } from '../components/StorageCard';
import { useAccountTranslation } from '../useAccountTranslation';
import { useSignOut } from '../useSignOut';

export function AccountScreen(): ReactElement {
  const t = useAccountTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const signOut = useSignOut();
  const affiliations = user.schools.map(({ role, name }) => `${t(`roles.${role}`)} · ${name}`);

  return (
    <Screen>
      <Header isRoot title={t('title')} />
      <SyncBanner />
      <ScrollContent onRefresh={() => queryClient.invalidateQueries({ queryKey: queryKeys.me })}>
        <CardRow
          title={user.displayName}
          subtitle={affiliations.join('\n')}
          leading={<Avatar userId={user.id} name={user.displayName} size={56} />}
        />
        <StorageCard />
        <GroupedCard>
          <Row
            icon="delete"
            title={t('trash')}
            indicator="chevron"
            onPress={() => navigation.navigate('Trash', {})}
          />
          <Row
            icon="cloud-upload"
            title={t('uploads')}
            indicator="chevron"
            onPress={() => navigation.navigate('Uploads')}
          />
          <Row
            icon="devices"
            title={t('devices.title')}
            indicator="chevron"
            onPress={() => navigation.navigate('Devices')}
          />
          <Row
            icon="tune"
            title={t('appearance.title')}
            indicator="chevron"
            onPress={() => navigation.navigate('Appearance')}
          />
          {user.email ? <MailSwitchRow /> : null}
        </GroupedCard>
        {user.role === 'admin' && (
          <>
            <SectionLabel>{t('school')}</SectionLabel>
            <CardRow
              icon="admin-panel-settings"
              title={t('admin.title')}
              subtitle={t('admin.description')}
              indicator="chevron"
              onPress={() => navigation.navigate('AdminPortal')}
            />
          </>
        )}
        <CardRow isDestructive icon="logout" title={t('signOut.action')} onPress={signOut} />
      </ScrollContent>
    </Screen>
  );
}
