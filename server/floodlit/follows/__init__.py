"""Followers of a venue."""
