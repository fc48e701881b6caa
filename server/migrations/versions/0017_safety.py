"""Create the safety tables."""

revision = "0017"
down_revision = "0016"


def upgrade() -> None:
    create_tables()


def create_tables() -> None:
    pass
