from uuid import UUID

from floodlit.accounts.authentication import get_current_moderator
from floodlit.core.pagination import PageQuery
from floodlit.core.rate_limits import limiter
from floodlit.core.routing import ApiBlueprint
from floodlit.imports import operations, queries
from floodlit.imports.models import Feed
from floodlit.imports.schemas import FeedDetail, FeedList, FeedSettings

blueprint = ApiBlueprint(__name__)


def lock_feed_as_moderator(feed_id: UUID) -> Feed:
    get_current_moderator()
    return queries.lock_feed(feed_id)


@blueprint.get("/moderation/feeds")
def list_feeds(query: PageQuery) -> FeedList:
    get_current_moderator()
    return queries.list_feeds(query)


@blueprint.post("/moderation/feeds", status=201)
@limiter.limit("30/minute")
def create_feed(body: FeedSettings) -> FeedDetail:
    feed = Feed()
    operations.save_feed(feed, body, get_current_moderator())
    return FeedDetail.model_validate(feed)


@blueprint.get("/moderation/feeds/<feed_id>")
def get_feed(feed_id: UUID) -> FeedDetail:
    get_current_moderator()
    return FeedDetail.model_validate(queries.get_feed(feed_id))


@blueprint.put("/moderation/feeds/<feed_id>")
def update_feed(feed_id: UUID, body: FeedSettings) -> FeedDetail:
    feed = lock_feed_as_moderator(feed_id)
    operations.save_feed(feed, body, get_current_moderator())
    return FeedDetail.model_validate(feed)


@blueprint.delete("/moderation/feeds/<feed_id>")
def delete_feed(feed_id: UUID) -> None:
    operations.delete_feed(lock_feed_as_moderator(feed_id))


@blueprint.post("/moderation/feeds/<feed_id>/pause")
def pause_feed(feed_id: UUID) -> FeedDetail:
    feed = lock_feed_as_moderator(feed_id)
    operations.pause_feed(feed)
    return FeedDetail.model_validate(feed)


@blueprint.post("/moderation/feeds/<feed_id>/resume")
def resume_feed(feed_id: UUID) -> FeedDetail:
    feed = lock_feed_as_moderator(feed_id)
    operations.resume_feed(feed)
    return FeedDetail.model_validate(feed)


@blueprint.post("/moderation/feeds/<feed_id>/run", status=202)
@limiter.limit("30/minute")
def run_feed(feed_id: UUID) -> FeedDetail:
    feed = lock_feed_as_moderator(feed_id)
    operations.ensure_run_requested(feed)
    return FeedDetail.model_validate(feed)
