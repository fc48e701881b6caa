"""Event feeds and bulk venue imports."""
