"""Who is notified of a new comment."""

from uuid import UUID

from sqlalchemy import select, union

from ranzen.accounts.actor import Actor, load_actor
from ranzen.assignments.models import Assignment, Submission
from ranzen.comments.models import Comment
from ranzen.context import ServiceContext
from ranzen.nodes.models import Node
from ranzen.notifications.delivery import notify_users
from ranzen.notifications.models import NotificationKind
from ranzen.permissions import compute_capabilities
from ranzen.sharing.models import GranteeType, Share


def notify_participants(context: ServiceContext, author: Actor, node: Node) -> None:
    """Notify the owner, earlier commenters and personal grantees, if they can read the comment.

    In a submission, the student and the teacher who set the assignment take part too.
    """
    commenters = select(Comment.author_id).where(Comment.node_id == node.id)
    grantees = select(Share.grantee_user_id).where(
        Share.node_id == node.id, Share.grantee_type == GranteeType.USER, Share.revoked_at.is_(None)
    )
    user_ids = {node.owner_id, *context.session.scalars(union(commenters, grantees))}
    submission = context.session.execute(
        select(Submission.assignment_id, Submission.student_id, Assignment.created_by_id)
        .join(Assignment)
        .where(Submission.root_node_id == node.path_ids[0])
    ).one_or_none()
    if submission:
        user_ids |= {submission.student_id, submission.created_by_id}

    user_ids.discard(author.user_id)
    notify_users(
        context,
        author,
        [user_id for user_id in user_ids if _can_read_comments(context, user_id, node)],
        NotificationKind.COMMENT_ADDED,
        node_id=node.id,
        # The comments on a submission's root are the assignment's feedback thread.
        assignment_id=submission.assignment_id if submission and node.is_root else None,
    )


def _can_read_comments(context: ServiceContext, user_id: UUID, node: Node) -> bool:
    actor = load_actor(context, user_id)
    return actor is not None and compute_capabilities(context, actor, [node])[node.id].can_comment
