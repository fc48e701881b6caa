def seed_timeslots() -> None:
    pass
