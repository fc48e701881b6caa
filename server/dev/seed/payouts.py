def seed_payouts() -> None:
    pass
