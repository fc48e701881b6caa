"""Which users have blocked each other."""
