"""Places to play."""
