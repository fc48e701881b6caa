def seed_series() -> None:
    pass
