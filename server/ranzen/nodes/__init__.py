"""Folders and files: names, listing, moving and copying."""
