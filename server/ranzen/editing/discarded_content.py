"""Finds what an update would delete although its author had not received it.

An update lists every item that its author deleted. Yjs also deletes what others have meanwhile
put into those items, such as the words typed into a paragraph that the update joins to another.
"""

from collections import Counter
from collections.abc import Iterable, Iterator
from typing import Any

from pycrdt import (
    ContentAttribute,
    Doc,
    IdMap,
    IdSet,
    Map,
    XmlElement,
    XmlFragment,
    XmlText,
    get_update,
)

from ranzen.editing.snapshots import load_snapshot

# An encoded update is a list of new items followed by a list of deleted ones.
EMPTY_LIST = b"\x00"


def has_deletions(update: bytes) -> bool:
    return not update.endswith(EMPTY_LIST)


def find_discarded_texts(snapshot: bytes, update: bytes) -> list[str] | None:
    """Return the texts that hold discarded characters, or None if `update` discards nothing.

    The list is empty if only other content is discarded, such as an image or a cell's value.
    """
    deletion = EMPTY_LIST + _compute_unlisted_deletions(snapshot, update).encode()
    if not has_deletions(deletion):
        return None
    document = load_snapshot(snapshot)
    roots = [document.get("body", type=XmlFragment), document.get("slides", type=Map)]
    previous_texts = Counter(_iterate_texts(roots))
    if _apply_update(document, deletion).is_empty():
        return None
    return list(filter(None, previous_texts - Counter(_iterate_texts(roots))))


def _compute_unlisted_deletions(snapshot: bytes, update: bytes) -> IdSet:
    document = load_snapshot(snapshot)
    deleted_ids = _apply_update(document, update)
    remainder = get_update(update, document.get_state())
    # Items remain only if the update depends on others that the server has never received.
    if remainder.startswith(EMPTY_LIST):
        deleted_ids.diff_with(IdSet.decode(remainder.removeprefix(EMPTY_LIST)))
    return deleted_ids.as_id_set()


def _apply_update(document: Doc[Any], update: bytes) -> IdMap:
    """Return the ids of the items that this deletes."""
    deleted_ids = IdMap()
    # Only an IdMap supports subtraction, and it drops ranges that have no attribute.
    attributes = [ContentAttribute("is_deleted", True)]
    document.observe(
        lambda event: deleted_ids.merge_with(
            IdMap.from_set(IdSet.decode(event.delete_set), attributes)
        )
    )
    document.apply_update(update)
    return deleted_ids


def _iterate_texts(values: Iterable[object]) -> Iterator[str]:
    for value in values:
        if isinstance(value, XmlText):
            yield "".join(chunk for chunk, _ in value.diff() if isinstance(chunk, str))
        elif isinstance(value, XmlFragment | XmlElement):
            yield from _iterate_texts(value.children)
        elif isinstance(value, Map):
            yield from _iterate_texts(value.values())
