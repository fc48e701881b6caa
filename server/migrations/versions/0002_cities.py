"""Create the cities tables."""

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    create_tables()


def create_tables() -> None:
    pass
