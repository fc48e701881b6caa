def seed_notifications() -> None:
    pass
