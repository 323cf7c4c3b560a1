import { useNavigation } from '@react-navigation/native';

import { Button, Card, IconTile, Row, Text, useActionRunner } from '@/components';
import type { DirectorySyncStatus } from '@/infrastructure/api/generated/schema';
import { useFormatters } from '@/infrastructure/localization';
import { useTheme } from '@/infrastructure/theme';

import { useConfirmSyncMutation } from '../../data/adminMutations';
import { useAdminTranslation } from '../useAdminTranslation';

export function DirectorySyncRow({ sync }: { sync: DirectorySyncStatus | null }) {
  const t = useAdminTranslation();
  const { colors } = useTheme();
  const { formatDateTime } = useFormatters();
  if (!sync) return <Row icon="sync" title={t('sync.never')} subtitle={t('sync.neverHint')} />;

  const hasSucceeded = sync.result === 'succeeded';
  return (
    <Row
      leading={
        <IconTile
          icon={hasSucceeded ? 'sync' : 'sync-problem'}
          tint={hasSucceeded ? colors.success : colors.error}
          size={36}
        />
      }
      title={t(`sync.${sync.result}`)}
      subtitle={formatDateTime(sync.finishedAt)}
    />
  );
}

export function PendingSyncCard({ schoolId, userCount }: { schoolId: string; userCount: number }) {
  const t = useAdminTranslation();
  const navigation = useNavigation();
  const runAction = useActionRunner();
  const mutation = useConfirmSyncMutation();

  function confirmSync() {
    return runAction(() => mutation.mutateAsync(schoolId), {
      confirmation: {
        title: t('sync.confirmTitle', { count: userCount }),
        message: t('sync.confirmMessage'),
        confirmLabel: t('sync.confirmLabel'),
        isDestructive: true,
      },
      successMessage: t('sync.confirmed'),
    });
  }

  return (
    <Card>
      <Text variant="rowTitle" color="warning">
        {t('sync.pendingTitle', { count: userCount })}
      </Text>
      <Text variant="secondary">{t('sync.pendingMessage')}</Text>
      <Button
        variant="secondary"
        label={t('sync.review')}
        onPress={() => navigation.navigate('AdminUsers', { schoolId, state: 'pending' })}
      />
      <Button label={t('sync.confirm')} isLoading={mutation.isPending} onPress={confirmSync} />
    </Card>
  );
}
