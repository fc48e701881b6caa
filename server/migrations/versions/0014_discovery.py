"""Create the discovery tables."""

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    create_tables()


def create_tables() -> None:
    pass
