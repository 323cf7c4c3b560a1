import { useNavigation } from '@react-navigation/native';

import { IconButton } from '@/components';

import { useUnreadNotificationCount } from '../../data/notificationQueries';
import { useNotificationsTranslation } from '../useNotificationsTranslation';

export function NotificationButton() {
  const t = useNotificationsTranslation();
  const navigation = useNavigation();
  const count = useUnreadNotificationCount();
  return (
    <IconButton
      icon="notifications-none"
      label={count > 0 ? t('titleWithCount', { count }) : t('title')}
      badgeCount={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
