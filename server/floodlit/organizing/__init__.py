"""Creating, editing and cancelling timeslots."""
