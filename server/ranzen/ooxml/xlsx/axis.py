"""The order of a sheet's rows or columns. Mirrors editor/src/spreadsheet/model/Axis.ts."""

import re
from bisect import bisect_left, bisect_right
from collections.abc import Mapping

LINE_ID_PATTERN = re.compile(r"[1-9][0-9]{0,6}|(?:0|[1-9][0-9]{0,6})\.[0-9]*[1-9]")


def is_line_id(value: object) -> bool:
    return isinstance(value, str) and LINE_ID_PATTERN.fullmatch(value) is not None


def _get_sort_key(line_id: str) -> tuple[int, str]:
    whole, _, fraction = line_id.partition(".")
    return int(whole), fraction


class Axis:
    """Maps the ids of lines (rows or columns) to their current indexes.

    An id is a decimal number: "5" is the imported file's fifth line, and "5.31" was inserted
    after it. Ids in ascending order are the slots that references point to. Sorting assigns
    lines to other slots, so a cell follows its line while a reference keeps its slot.
    """

    def __init__(
        self, presence: Mapping[str, bool], sort_keys: Mapping[str, str], max_index: int
    ) -> None:
        self.max_index = max_index
        changed_ids = [*presence, *sort_keys, *sort_keys.values()]
        last_changed_line = max((_get_sort_key(line_id)[0] for line_id in changed_ids), default=0)
        self._listed_count = min(last_changed_line, max_index)
        inserted_ids = [line_id for line_id in presence if "." in line_id]
        imported_ids = map(str, range(1, self._listed_count + 1))
        slots = sorted([*imported_ids, *inserted_ids], key=_get_sort_key)
        lines = sorted(slots, key=lambda line_id: _get_sort_key(sort_keys.get(line_id, line_id)))
        pairs = [pair for pair in zip(slots, lines, strict=True) if presence.get(pair[1], True)]
        self._slots = [_get_sort_key(slot) for slot, _ in pairs]
        self._line_ids = [line_id for _, line_id in pairs]
        self._indexes = {line_id: index for index, line_id in enumerate(self._line_ids, 1)}
        self._offset = len(pairs) - self._listed_count

    def get_id(self, index: int) -> str:
        is_listed = index <= len(self._line_ids)
        return self._line_ids[index - 1] if is_listed else str(index - self._offset)

    def find_index(self, line_id: str) -> int | None:
        """Return None for a line that is deleted, unknown or beyond the end of the sheet."""
        index = self._indexes.get(line_id)
        if index is None and is_line_id(line_id) and "." not in line_id:
            index = int(line_id) + self._offset if int(line_id) > self._listed_count else None
        return index if index is not None and index <= self.max_index else None

    def find_start(self, slot: str) -> int:
        """Return the index of the first line at or after `slot`."""
        key = _get_sort_key(slot)
        if key[0] > self._listed_count:
            return min(key[0] + bool(key[1]) + self._offset, self.max_index)
        return min(bisect_left(self._slots, key) + 1, self.max_index)

    def find_end(self, slot: str) -> int:
        """Return the index of the last line at or before `slot`, or 0."""
        key = _get_sort_key(slot)
        if key[0] >= self.max_index:
            return self.max_index
        if key[0] > self._listed_count:
            return min(key[0] + self._offset, self.max_index)
        return min(bisect_right(self._slots, key), self.max_index)

    def find_span(self, first_slot: str, last_slot: str) -> tuple[int, int] | None:
        """Return the indexes for the two slots, or None if no line between them is left."""
        if _get_sort_key(first_slot) > _get_sort_key(last_slot):
            span = self.find_span(last_slot, first_slot)
            return None if span is None else (span[1], span[0])
        start, end = self.find_start(first_slot), self.find_end(last_slot)
        return (start, end) if start <= end else None

    def get_slot(self, index: int) -> str:
        if index > len(self._slots):
            return str(index - self._offset)
        whole, fraction = self._slots[index - 1]
        return f"{whole}.{fraction}" if fraction else str(whole)

    def count_leading_deleted(self, first_slot: int, last_slot: int) -> int:
        """Count the imported slots from `first_slot` on that hold no line any more."""
        slot = first_slot
        while slot < last_slot and self.find_span(str(slot), str(slot)) is None:
            slot += 1
        return slot - first_slot
