"""Create the payouts tables."""

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    create_tables()


def create_tables() -> None:
    pass
