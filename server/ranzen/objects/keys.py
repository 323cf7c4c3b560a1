"""Object keys are random, so they reveal neither a user nor a file name."""

from uuid import uuid4

VERSION_KEY_PREFIX = "versions/"
THUMBNAIL_KEY_PREFIX = "thumbnails/"
DISPLAY_IMAGE_KEY_PREFIX = "display-images/"
SANITIZED_COPY_KEY_PREFIX = "sanitized-copies/"


def generate_version_key() -> str:
    name = uuid4().hex
    return f"{VERSION_KEY_PREFIX}{name[:2]}/{name}"


def get_thumbnail_key(version_key: str) -> str:
    return THUMBNAIL_KEY_PREFIX + version_key.removeprefix(VERSION_KEY_PREFIX)


def get_display_image_key(version_key: str) -> str:
    return DISPLAY_IMAGE_KEY_PREFIX + version_key.removeprefix(VERSION_KEY_PREFIX)


def get_sanitized_copy_key(version_key: str) -> str:
    return SANITIZED_COPY_KEY_PREFIX + version_key.removeprefix(VERSION_KEY_PREFIX)
