"""Comments on nodes."""
