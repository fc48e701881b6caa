from uuid import NAMESPACE_URL, uuid5

from dev.fakes.feeds import FAKE_FEED_ORIGIN
from dev.seed.venues import get_venue_id
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.imports.feed_runs import run_feed
from floodlit.imports.models import Feed

# (name, path, default venue). The fake refuses the first one.
FEEDS = (
    ("Camden Sunday League", "private-camden-sunday-league", None),
    ("Shoreditch Lunchtime FC", "shoreditch-lunchtime", "Shoreditch Park"),
    ("East London Kickabout", "east-london-kickabout", None),
)


def seed_imports() -> None:
    for name, path, venue_name in FEEDS:
        feed_id = uuid5(NAMESPACE_URL, f"floodlit:feed:{path}")
        feed = db.session.get(Feed, feed_id) or Feed(
            id=feed_id,
            name=name,
            url=f"{FAKE_FEED_ORIGIN}/{path}.ics",
            page_url=f"{FAKE_FEED_ORIGIN}/{path}",
            time_zone="Europe/London",
            default_venue_id=get_venue_id(venue_name) if venue_name else None,
        )
        if not feed.is_paused:
            feed.run_requested_at = get_current_time()
            db.session.add(feed)
            db.session.flush()
            run_feed(feed_id)
