"""Create the moderation tables."""

revision = "0018"
down_revision = "0017"


def upgrade() -> None:
    create_tables()


def create_tables() -> None:
    pass
