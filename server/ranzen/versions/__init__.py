"""Immutable file content: adding, downloading, restoring and pruning versions."""
