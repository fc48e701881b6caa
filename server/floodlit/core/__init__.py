"""Infrastructure that every domain uses."""
