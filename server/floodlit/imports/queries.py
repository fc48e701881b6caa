from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from floodlit.core.database import db
from floodlit.core.errors import NotFoundError
from floodlit.core.locks import lock_workflows
from floodlit.core.pagination import PageQuery, limit_to_page, split_page
from floodlit.imports.models import Feed
from floodlit.imports.schemas import FeedDetail, FeedList


def get_feed(feed_id: UUID) -> Feed:
    return _require_feed(db.session.get(Feed, feed_id), feed_id)


def lock_feed(feed_id: UUID) -> Feed:
    lock_workflows()
    return _require_feed(db.session.get(Feed, feed_id, with_for_update=True), feed_id)


def _require_feed(feed: Feed | None, feed_id: UUID) -> Feed:
    if feed is None:
        raise NotFoundError("feed_not_found", f"feed_id={feed_id} does not exist")
    return feed


def list_feeds(query: PageQuery) -> FeedList:
    """Return a page of feeds, newest first."""
    statement = select(Feed).options(joinedload(Feed.default_venue))
    statement = limit_to_page(statement, query, Feed.created_at, Feed.id, is_descending=True)
    feeds, next_cursor = split_page(
        db.session.scalars(statement).all(), query, lambda feed: (feed.created_at, feed.id)
    )
    return FeedList(items=list(map(FeedDetail.model_validate, feeds)), next_cursor=next_cursor)
