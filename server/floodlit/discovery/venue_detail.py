from uuid import UUID

from floodlit.accounts.models import User
from floodlit.core.money import get_currency_decimals
from floodlit.venues.queries import get_visible_venue, is_venue_manager
from floodlit.venues.schemas import VenueDetail


def get_venue_detail(venue_id: UUID, viewer: User) -> VenueDetail:
    venue = get_visible_venue(venue_id, viewer)
    return VenueDetail.model_validate(
        {
            **vars(venue),
            "thumbnail_url": venue.cover_thumbnail_url,
            "currency_decimals": get_currency_decimals(venue.currency),
            "photos": [],
            "viewer": {
                "is_manager": is_venue_manager(venue.id, viewer.id),
                "can_create_timeslot": venue.is_live,
            },
        }
    )
