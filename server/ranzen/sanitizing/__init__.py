"""Removes metadata from untrusted files, so it runs only through `run_with_limits`."""
