"""Conversion between pptx packages and Yjs documents."""

from ranzen.ooxml.pptx.creation import create_package

__all__ = ["SCHEMA_VERSION", "create_package"]

SCHEMA_VERSION = 1
