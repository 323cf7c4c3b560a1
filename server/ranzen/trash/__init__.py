"""The trash: trashing, restoring and deleting permanently."""
