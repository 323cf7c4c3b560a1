"""Single-request and resumable uploads."""
