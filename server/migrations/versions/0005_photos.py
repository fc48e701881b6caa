"""Create the photos tables."""

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    create_tables()


def create_tables() -> None:
    pass
