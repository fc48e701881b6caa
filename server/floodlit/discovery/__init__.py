"""Map pins, clusters and venue pages."""
