"""File and folder names that Windows, macOS and Linux can all extract."""

import re

RESERVED_CHARACTERS = re.compile(r'[<>:"/\\|?*\x00-\x1f]')
RESERVED_WINDOWS_NAME = re.compile(r"(con|prn|aux|nul|com\d|lpt\d)(\..*)?", re.IGNORECASE)


def make_portable_name(name: str) -> str:
    name = RESERVED_CHARACTERS.sub("_", name).rstrip(". ")
    return f"_{name}" if not name or RESERVED_WINDOWS_NAME.fullmatch(name) else name
