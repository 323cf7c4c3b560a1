import { EmptyState, Header, IconButton, QueryList, Screen, useSnackbar } from '@/components';
import { useFormatters } from '@/infrastructure/localization';

import {
  useMarkReadMutation,
  useNotificationListQuery,
  useUnreadNotificationCount,
} from '../../data/notificationQueries';
import { NotificationRow } from '../components/NotificationRow';
import { useNotificationsTranslation } from '../useNotificationsTranslation';

export function NotificationsScreen() {
  const t = useNotificationsTranslation();
  const { formatDay } = useFormatters();
  const { showError } = useSnackbar();
  const query = useNotificationListQuery();
  const unreadCount = useUnreadNotificationCount();
  const markRead = useMarkReadMutation();
  const notifications = query.data ?? [];
  const [newest] = notifications;
  return (
    <Screen>
      <Header
        title={t('title')}
        actions={
          newest &&
          unreadCount > 0 && (
            <IconButton
              icon="done-all"
              label={t('markAllRead')}
              isDisabled={markRead.isPending}
              onPress={() => markRead.mutate({ until: newest.createdAt }, { onError: showError })}
            />
          )
        }
      />
      <QueryList
        query={query}
        items={notifications}
        getKey={({ id }) => id}
        getSectionTitle={({ createdAt }) => formatDay(createdAt)}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        emptyState={<EmptyState icon="notifications-none" message={t('empty')} />}
      />
    </Screen>
  );
}
