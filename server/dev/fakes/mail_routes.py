from typing import cast

from dev.fakes.mail import MailCatcher
from floodlit.adapters import get_adapters
from floodlit.adapters.mail import MailMessage
from floodlit.core.routing import ApiBlueprint
from floodlit.core.schemas import RequestSchema, Schema

blueprint = ApiBlueprint(__name__, url_prefix="/dev")


class MailQuery(RequestSchema):
    to: str


class MailList(Schema):
    items: list[MailMessage]


@blueprint.get("/mail", is_public=True)
def list_mail(query: MailQuery) -> MailList:
    return MailList(items=cast(MailCatcher, get_adapters().mailer).list_messages(query.to))
