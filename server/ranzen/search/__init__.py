"""Full-text search over names, tags and file content."""
