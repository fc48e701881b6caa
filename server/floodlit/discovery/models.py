from sqlalchemy import BigInteger, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from floodlit.core.database import Base

# The trigger that fills the table, in this domain's migration, uses the same values.
MAX_STORED_LEVEL = 14
COORDINATE_SCALE = 10_000_000


class VenueCell(Base):
    """The live venues in one grid cell, which is `360 / 2 ** level` degrees wide and high.

    A trigger on `venues` keeps these rows current, whichever code writes a venue.
    """

    __tablename__ = "venue_cells"

    level: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    x: Mapped[int] = mapped_column(primary_key=True)
    y: Mapped[int] = mapped_column(primary_key=True)
    # Empty for an unknown surface.
    surface: Mapped[str] = mapped_column(primary_key=True)
    is_verified: Mapped[bool] = mapped_column(primary_key=True)
    venue_count: Mapped[int]
    # Degrees times COORDINATE_SCALE: integer sums do not drift as venues come and go.
    lat_sum: Mapped[int] = mapped_column(BigInteger)
    lng_sum: Mapped[int] = mapped_column(BigInteger)
