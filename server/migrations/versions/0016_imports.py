"""Create the imports tables."""

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    create_tables()


def create_tables() -> None:
    pass
