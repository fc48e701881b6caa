"""Create the challenges tables."""

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    create_tables()


def create_tables() -> None:
    pass
