def seed_moderation() -> None:
    pass
