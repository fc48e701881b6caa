def seed_imports() -> None:
    pass
