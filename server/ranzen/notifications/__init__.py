"""Notices of shares, memberships, comments and assignments."""
