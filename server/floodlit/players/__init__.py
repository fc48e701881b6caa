"""Players' records."""
