def seed_safety() -> None:
    pass
