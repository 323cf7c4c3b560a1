"""Shares of nodes with users, groups, spaces and public links."""
