"""Payout accounts and what organizers are owed."""
