"""Create the follows tables."""

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    create_tables()


def create_tables() -> None:
    pass
