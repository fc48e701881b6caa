"""The Floodlit server."""
