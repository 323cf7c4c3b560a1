"""Looks up Yjs items in a document's delete set, for which pycrdt has no query."""

from bisect import bisect_right
from typing import Any

from pycrdt import Decoder, Doc, Snapshot

from ranzen.editing.schemas import ItemId


def select_deleted_ids(document: Doc[Any], item_ids: list[ItemId]) -> list[ItemId]:
    ranges_by_client = _read_delete_set(document)

    def is_deleted(item_id: ItemId) -> bool:
        ranges = ranges_by_client.get(item_id.client, [])
        index = bisect_right(ranges, item_id.clock, key=lambda clocks: clocks.start)
        return index > 0 and item_id.clock in ranges[index - 1]

    return list(filter(is_deleted, item_ids))


def _read_delete_set(document: Doc[Any]) -> dict[int, list[range]]:
    # An encoded Yjs snapshot starts with the delete set: per client, sorted (clock, length) pairs.
    read_number = Decoder(Snapshot.from_doc(document).encode()).read_var_uint
    ranges_by_client: dict[int, list[range]] = {}
    for _ in range(read_number()):
        ranges = ranges_by_client[read_number()] = []
        for _ in range(read_number()):
            first_clock = read_number()
            ranges.append(range(first_clock, first_clock + read_number()))
    return ranges_by_client
