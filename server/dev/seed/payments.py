def seed_payments() -> None:
    pass
