"""File trees with a quota, one per user and per space."""
