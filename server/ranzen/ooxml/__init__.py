"""Conversion between docx, xlsx and pptx packages and Yjs documents."""
