"""Create the timeslots tables."""

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    create_tables()


def create_tables() -> None:
    pass
