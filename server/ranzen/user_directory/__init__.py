"""Creation, update and deactivation of accounts from the user directory."""
