"""A stand-in for the state's user directory: an OpenID provider with the Schulconnex API."""
