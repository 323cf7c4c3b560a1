"""Development entry points and fakes. The release runs without this package."""
