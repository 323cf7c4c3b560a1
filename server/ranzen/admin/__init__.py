"""The admin portal: one school's settings, accounts, sizes and audit, never file content."""
