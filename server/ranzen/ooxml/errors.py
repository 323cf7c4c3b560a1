"""Errors of the office formats."""

from typing import Literal

UnsupportedReason = Literal["damaged", "encrypted", "too_large", "too_many_cells"]


class UnsupportedPackageError(Exception):
    """The file cannot be opened in an editor. `reason` selects the text that the user sees."""

    def __init__(self, reason: UnsupportedReason, message: str) -> None:
        super().__init__(reason, message)
        self.reason = reason
