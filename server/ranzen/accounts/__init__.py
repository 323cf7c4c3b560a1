"""Schools, users and groups, as the user directory describes them."""
