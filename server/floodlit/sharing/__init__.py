"""Public pages behind shared links."""
