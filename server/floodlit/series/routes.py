from uuid import UUID

from floodlit.accounts.authentication import get_current_user
from floodlit.core.rate_limits import limiter
from floodlit.core.routing import ApiBlueprint
from floodlit.organizing.queries import get_managed_timeslot
from floodlit.series import operations, queries
from floodlit.series.schemas import (
    SeriesCreation,
    SeriesDetail,
    SeriesScope,
    SeriesUpdate,
    TimeslotManagement,
)

blueprint = ApiBlueprint(__name__)


@blueprint.post("/timeslot-series", status=201, locks_session=True)
@limiter.limit("30/hour")
def create_series(body: SeriesCreation) -> SeriesDetail:
    return queries.get_series_detail(operations.create_series(body, get_current_user()))


@blueprint.get("/timeslot-series/<series_id>")
def get_series(series_id: UUID) -> SeriesDetail:
    return queries.get_series_detail(queries.get_managed_series(series_id, get_current_user()))


@blueprint.patch("/timeslot-series/<series_id>")
@limiter.limit("60/hour")
def update_series(series_id: UUID, body: SeriesUpdate) -> SeriesDetail:
    """A refusal that concerns one timeslot has its local `date` in `params`."""
    return queries.get_series_detail(operations.update_series(series_id, body, get_current_user()))


@blueprint.post("/timeslot-series/<series_id>/cancel")
def cancel_series(series_id: UUID, body: SeriesScope) -> SeriesDetail:
    series = operations.cancel_series(series_id, body.from_timeslot_id, get_current_user())
    return queries.get_series_detail(series)


@blueprint.get("/timeslots/<timeslot_id>/management")
def get_timeslot_management(timeslot_id: UUID) -> TimeslotManagement:
    user = get_current_user()
    return queries.get_timeslot_management(get_managed_timeslot(timeslot_id, user), user)
