import { useState } from 'react';

import { ActionSheet, EmptyState, QueryList, useActionRunner } from '@/components';
import type { Comment } from '@/infrastructure/api/generated/schema';
import { useCommonTranslation } from '@/infrastructure/localization';

import { useCommentsQuery, useDeleteCommentMutation } from '../../data/commentQueries';
import { useCommentsTranslation } from '../useCommentsTranslation';
import { CommentBubble } from './CommentBubble';
import { CommentComposer } from './CommentComposer';
import { EditCommentSheet } from './EditCommentSheet';

/** Fills the screen below the header. */
export function CommentThread({ node }: { node: { id: string } }) {
  const t = useCommentsTranslation();
  const tCommon = useCommonTranslation();
  const query = useCommentsQuery(node.id);
  const deletion = useDeleteCommentMutation(node.id);
  const runAction = useActionRunner();
  const [menuComment, setMenuComment] = useState<Comment | null>(null);
  const [editedComment, setEditedComment] = useState<Comment | null>(null);

  function deleteComment({ id }: Comment) {
    return runAction(() => deletion.mutateAsync(id), {
      confirmation: {
        title: t('deleteTitle'),
        message: t('deleteMessage'),
        confirmLabel: tCommon('delete'),
        isDestructive: true,
      },
    });
  }

  return (
    <>
      <QueryList
        followsLastItem
        query={query}
        items={query.data ?? []}
        getKey={(comment) => comment.id}
        renderItem={(comment) => (
          <CommentBubble comment={comment} onOpenMenu={() => setMenuComment(comment)} />
        )}
        emptyState={<EmptyState icon="forum" title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
      <CommentComposer key={node.id} nodeId={node.id} />
      {menuComment && (
        <ActionSheet
          title={t('label')}
          subtitle={menuComment.authorName}
          actions={[
            {
              label: tCommon('edit'),
              icon: 'edit',
              isHidden: !menuComment.canEdit,
              onPress: () => setEditedComment(menuComment),
            },
            {
              label: tCommon('delete'),
              icon: 'delete',
              isDestructive: true,
              isHidden: !menuComment.canDelete,
              onPress: () => deleteComment(menuComment),
            },
          ]}
          onClose={() => setMenuComment(null)}
        />
      )}
      {editedComment && (
        <EditCommentSheet comment={editedComment} onClose={() => setEditedComment(null)} />
      )}
    </>
  );
}
