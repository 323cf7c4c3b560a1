class SanitizingError(Exception):
    """The file is damaged, encrypted, or of a format whose metadata cannot be removed."""
