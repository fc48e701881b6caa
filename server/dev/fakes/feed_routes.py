from typing import cast

from dev.fakes.feeds import FakeFeedClient, build_calendar
from floodlit.adapters import get_adapters
from floodlit.core.routing import ApiBlueprint
from floodlit.core.schemas import RequestSchema

blueprint = ApiBlueprint(__name__, url_prefix="/dev")


class FakeFeed(RequestSchema):
    url: str
    events: list[dict[str, str]]


@blueprint.put("/feeds", is_public=True)
def publish_fake_feed(body: FakeFeed) -> None:
    feed_client = cast(FakeFeedClient, get_adapters().feed_client)
    feed_client.publish(body.url, build_calendar(*body.events))
