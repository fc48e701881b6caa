"""Create the series tables."""

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    create_tables()


def create_tables() -> None:
    pass
