def seed_challenges() -> None:
    pass
