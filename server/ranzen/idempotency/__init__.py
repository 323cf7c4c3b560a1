"""Stored responses that make a replayed write harmless."""
