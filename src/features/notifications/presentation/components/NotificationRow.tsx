import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Avatar, Badge, CardRow, Text } from '@/components';
import { useOpenNode } from '@/features/files/presentation/useOpenNode';
import type { Notification } from '@/infrastructure/api/generated/schema';
import { useFormatters } from '@/infrastructure/localization';
import { spacing } from '@/infrastructure/theme';

import { useMarkReadMutation } from '../../data/notificationQueries';
import { useNotificationsTranslation } from '../useNotificationsTranslation';

export function NotificationRow({ notification }: { notification: Notification }) {
  const t = useNotificationsTranslation();
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  const openNode = useOpenNode();
  const markRead = useMarkReadMutation();
  const { id, kind, nodeId, nodeKind, spaceId, assignmentId, createdAt, readAt } = notification;

  function openSubject() {
    if (!readAt) markRead.mutate({ until: createdAt, id });
    if (assignmentId) {
      navigation.navigate('Assignment', { assignmentId });
    } else if (spaceId) {
      navigation.navigate('Space', { spaceId });
    } else if (nodeId && kind === 'commentAdded' && nodeKind !== 'folder') {
      navigation.navigate('FileDetail', { nodeId, tab: 'comments' });
    } else if (nodeId && nodeKind) {
      openNode({ id: nodeId, kind: nodeKind });
    }
  }

  return (
    <CardRow
      title={notification.subjectName}
      isFileName
      subtitle={t(`kinds.${kind}`, { sender: notification.senderName })}
      leading={<Avatar userId={notification.senderId} name={notification.senderName} />}
      value={
        <View style={styles.status}>
          <Text variant="secondary">{formatTime(createdAt)}</Text>
          {!readAt && <Badge tone="primary" label={t('unread')} />}
        </View>
      }
      onPress={openSubject}
    />
  );
}

const styles = StyleSheet.create({ status: { alignItems: 'flex-end', gap: spacing.xs } });
