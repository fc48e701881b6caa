def seed_venues() -> None:
    pass
