"""The venue manager's dashboard."""
