"""The messages of a timeslot."""
