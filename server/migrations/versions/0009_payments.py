"""Create the payments tables."""

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    create_tables()


def create_tables() -> None:
    pass
