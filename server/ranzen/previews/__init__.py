"""Thumbnails of images and PDFs, and the preview of text files."""
