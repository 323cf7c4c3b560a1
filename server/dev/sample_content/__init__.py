"""Invented files, spaces, shares and comments for the sample school."""
