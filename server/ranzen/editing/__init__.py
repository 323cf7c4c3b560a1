"""The editor service: edit sessions, durable co-editing state and saving."""
