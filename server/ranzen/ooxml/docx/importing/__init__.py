"""Conversion of a docx file to the Yjs document that editor/src/text edits."""
