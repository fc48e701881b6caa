"""Create the venues tables."""

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    create_tables()


def create_tables() -> None:
    pass
