"""What the recipient of a public link can read, as JSON and as a web page."""
