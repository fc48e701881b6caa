"""The winner-stays-on session of a timeslot."""
