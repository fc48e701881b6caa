from collections.abc import Iterable
from typing import Unpack
from uuid import UUID

from floodlit.notifications.kinds import NotificationKind
from floodlit.notifications.models import NotificationParams
from floodlit.notifications.operations import create_notifications
from floodlit.timeslots.models import Timeslot


def notify_about_timeslot(
    timeslot: Timeslot,
    user_ids: Iterable[UUID],
    kind: NotificationKind,
    *,
    deduplication_key: str | None = None,
    **extra_params: Unpack[NotificationParams],
) -> None:
    params: NotificationParams = {
        "title": timeslot.title,
        "venue_name": timeslot.venue.name,
        "start": timeslot.starts_at,
        "time_zone": timeslot.venue.time_zone,
        **extra_params,
    }
    create_notifications(
        user_ids,
        kind,
        timeslot_id=timeslot.id,
        venue_id=timeslot.venue_id,
        deduplication_key=deduplication_key,
        **params,
    )
