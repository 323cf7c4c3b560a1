"""Sign-in and revocable sessions."""
