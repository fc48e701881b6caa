"""Moderators' decisions about venues."""
