"""Shared drives and their members."""
