"""Create the blocks tables."""

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    create_tables()


def create_tables() -> None:
    pass
