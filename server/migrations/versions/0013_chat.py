"""Create the chat tables."""

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    create_tables()


def create_tables() -> None:
    pass
