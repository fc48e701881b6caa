def seed_accounts() -> None:
    pass
