"""The rules for node names and tags."""

import re
import unicodedata
from collections.abc import Iterator
from enum import StrEnum
from itertools import count
from typing import Annotated

from pydantic import AfterValidator, Field

from ranzen.nodes.models import MAX_NAME_LENGTH

MAX_TAG_COUNT = 30
MAX_TAG_LENGTH = 50
CONFLICT_SUFFIX = "conflict"

CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f\u2028\u2029]")
# Pasting brings these along, and a direction override can disguise an extension.
INVISIBLE_CHARACTER_PATTERN = re.compile(r"[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]")
TRAILING_DOTS_AND_SPACES_PATTERN = re.compile(r"(?<![\s.])[\s.]+\Z")
EXTENSION_PATTERN = re.compile(r"(?<=.)(\.tar)?\.[^\s.]{1,16}\Z", re.IGNORECASE)


class OnConflict(StrEnum):
    """What to do if the folder already holds the name."""

    REPLACE = "replace"
    RENAME = "rename"
    FAIL = "fail"


def normalize_node_name(name: str) -> str:
    name = TRAILING_DOTS_AND_SPACES_PATTERN.sub("", _normalize_text(name, "name"))
    if not 1 <= len(name) <= MAX_NAME_LENGTH:
        raise ValueError(f"name has {len(name)} characters, expected 1 to {MAX_NAME_LENGTH}")
    if "/" in name:
        raise ValueError("name contains '/'")
    return name


def normalize_tags(tags: list[str]) -> list[str]:
    """Drop empty tags, and those that repeat an earlier one regardless of case."""
    tags_by_key: dict[str, str] = {}
    for tag in filter(None, (_normalize_text(" ".join(tag.split()), "tag") for tag in tags)):
        if len(tag) > MAX_TAG_LENGTH:
            raise ValueError(f"tag has {len(tag)} characters, expected at most {MAX_TAG_LENGTH}")
        tags_by_key.setdefault(tag.lower(), tag)
    if len(tags_by_key) > MAX_TAG_COUNT:
        raise ValueError(f"node has {len(tags_by_key)} tags, expected at most {MAX_TAG_COUNT}")
    return list(tags_by_key.values())


def get_extension(name: str) -> str:
    """Return the extension with its dot, or "" for names such as ".env" and "Nr. 5"."""
    match = EXTENSION_PATTERN.search(name)
    return match.group() if match else ""


def append_to_name(stem: str, ending: str) -> str:
    """Join both, and shorten `stem` if the name would be too long."""
    return stem[: MAX_NAME_LENGTH - len(ending)] + ending


def add_name_suffix(name: str, suffix: str | int, *, is_file: bool) -> str:
    """Turn "a.txt" into "a (suffix).txt". A folder's name has no extension."""
    extension = get_extension(name) if is_file else ""
    return append_to_name(name.removesuffix(extension), f" ({suffix}){extension}")


def generate_name_candidates(name: str, *, is_file: bool) -> Iterator[str]:
    yield name
    for number in count(2):
        yield add_name_suffix(name, number, is_file=is_file)


def _normalize_text(text: str, field_name: str) -> str:
    text = unicodedata.normalize("NFC", INVISIBLE_CHARACTER_PATTERN.sub("", text)).strip()
    if CONTROL_CHARACTER_PATTERN.search(text):
        raise ValueError(f"{field_name} contains a control character")
    return text


# Bounds the work of normalizing, before which a name can be longer than its limit.
RawText = Annotated[str, Field(max_length=4 * MAX_NAME_LENGTH)]
NodeName = Annotated[RawText, AfterValidator(normalize_node_name)]
Tags = Annotated[list[RawText], AfterValidator(normalize_tags)]
