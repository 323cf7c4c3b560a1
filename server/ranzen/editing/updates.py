"""Accepts an update: it is committed first, and only then broadcast and acknowledged."""

from uuid import UUID

from ranzen.accounts.actor import Actor
from ranzen.context import ServiceContext
from ranzen.editing.access import require_editable_generation
from ranzen.editing.deleted_items import select_deleted_ids
from ranzen.editing.discarded_content import find_discarded_texts, has_deletions
from ranzen.editing.document_state import append_update, compact_state, decode_update
from ranzen.editing.generations import require_generation
from ranzen.editing.saving import save_and_wait
from ranzen.editing.schemas import DeliveredUpdate, UnsentUpdate
from ranzen.editing.snapshots import load_snapshot
from ranzen.editing.tasks import compact_document, enqueue_due_saves

NAMESPACE = "/editor"
COMPACTION_INTERVAL_UPDATES = 500


def accept_update(
    context: ServiceContext,
    generation_id: UUID,
    author_id: UUID,
    encoded_update: str,
    sender_socket_id: str | None = None,
) -> int:
    """Return the update's sequence number. The caller has checked rights."""
    sequence = append_update(context, generation_id, author_id, decode_update(encoded_update))
    context.run_after_commit(
        lambda: context.runtime.socketio.emit(
            "update",
            {"sequence": sequence, "update": encoded_update},
            to=str(generation_id),
            namespace=NAMESPACE,
            skip_sid=sender_socket_id,
        )
    )
    if sequence % COMPACTION_INTERVAL_UPDATES == 0:
        compact_document.enqueue(context, generation_id)
    return sequence


def preserve_discarded_content(
    context: ServiceContext, generation_id: UUID, encoded_update: str
) -> list[str]:
    """Save a version if a late update would delete content that its author has not received.

    Return the affected texts, since the co-editors who typed them may have left. May commit.
    """
    update = decode_update(encoded_update)

    def find_texts() -> list[str] | None:
        return find_discarded_texts(compact_state(context, generation_id).snapshot, update)

    if not has_deletions(update) or find_texts() is None:
        return []
    save_and_wait(context, require_generation(context, generation_id))
    # Co-editors can type during the save.
    return find_texts() or []


def accept_unsent_update(
    context: ServiceContext, actor: Actor, node_id: UUID, unsent: UnsentUpdate
) -> DeliveredUpdate:
    _, generation = require_editable_generation(context, actor, node_id, unsent.generation_id)
    discarded_texts = preserve_discarded_content(context, generation.id, unsent.update)
    accept_update(context, generation.id, actor.user_id, unsent.update)
    enqueue_due_saves.run(context, generation.id)
    if not unsent.text_ids:
        return DeliveredUpdate(deleted_text_ids=[], discarded_texts=discarded_texts)
    # Every editor's next update waits for the row lock.
    context.commit()
    document = load_snapshot(compact_state(context, generation.id).snapshot)
    deleted_text_ids = select_deleted_ids(document, unsent.text_ids)
    return DeliveredUpdate(deleted_text_ids=deleted_text_ids, discarded_texts=discarded_texts)
