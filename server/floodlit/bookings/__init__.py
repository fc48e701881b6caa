"""A player's view of a timeslot, and joining and leaving it."""
