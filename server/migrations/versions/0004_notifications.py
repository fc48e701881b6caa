"""Create the notifications tables."""

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    create_tables()


def create_tables() -> None:
    pass
