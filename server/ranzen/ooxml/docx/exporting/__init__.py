"""Patching of the imported docx file with the current Yjs document."""
