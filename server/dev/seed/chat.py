def seed_chat() -> None:
    pass
