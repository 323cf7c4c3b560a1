import { StyleSheet, View } from 'react-native';

import { Avatar, Card, IconButton, Text } from '@/components';
import type { Comment } from '@/infrastructure/api/generated/schema';
import { useSession } from '@/infrastructure/api/session';
import { useCommonTranslation, useFormatters } from '@/infrastructure/localization';
import { radii, spacing } from '@/infrastructure/theme';

import { useCommentsTranslation } from '../useCommentsTranslation';

export function CommentBubble({
  comment,
  onOpenMenu,
}: {
  comment: Comment;
  onOpenMenu: () => void;
}) {
  const t = useCommentsTranslation();
  const tCommon = useCommonTranslation();
  const { user } = useSession();
  const { formatRelativeTime } = useFormatters();
  const time = formatRelativeTime(comment.createdAt);

  return (
    <View style={styles.comment}>
      <Avatar userId={comment.authorId} name={comment.authorName} size={36} />
      <Card isPadded={false} style={styles.bubble}>
        <View style={styles.header}>
          <View style={styles.byline}>
            <Text variant="label" weight="semibold">
              {comment.authorId === user.id ? tCommon('you') : comment.authorName}
            </Text>
            <Text variant="secondary">{comment.editedAt ? `${time} · ${t('edited')}` : time}</Text>
          </View>
          {(comment.canEdit || comment.canDelete) && (
            <View style={styles.menuButton}>
              <IconButton
                icon="more-horiz"
                color="secondaryText"
                label={t('menu', { name: comment.authorName })}
                onPress={onOpenMenu}
              />
            </View>
          )}
        </View>
        <Text selectable>{comment.body}</Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  comment: { flexDirection: 'row', gap: spacing.md },
  bubble: {
    flex: 1,
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
    borderTopLeftRadius: spacing.xs,
  },
  header: { flexDirection: 'row' },
  byline: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  menuButton: { marginVertical: -spacing.md, marginRight: -spacing.md },
});
