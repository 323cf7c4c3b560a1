"""Health checks and the operator's consistency check."""
