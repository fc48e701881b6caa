from uuid import UUID

from babel import Locale
from flask import Blueprint, Response, render_template, request

from floodlit.accounts.models import Language
from floodlit.accounts.translations import resolve_locale
from floodlit.core.errors import NotFoundError
from floodlit.core.settings import get_settings
from floodlit.sharing.pages import Page, build_game_page, build_venue_page, get_texts

PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'self'; img-src 'self'",
    "X-Content-Type-Options": "nosniff",
    "Referrer-Policy": "no-referrer",
    "Vary": "Accept-Language",
    "Cache-Control": "max-age=60",
}

blueprint = Blueprint(
    "share_pages",
    __name__,
    template_folder="templates",
    static_folder="static",
    static_url_path="/share-assets",
)


@blueprint.get("/games/<timeslot_id>")
def show_game(timeslot_id: str) -> Response:
    return _render_page(build_game_page(_parse_id(timeslot_id), _get_locale()))


@blueprint.get("/venues/<venue_id>")
def show_venue(venue_id: str) -> Response:
    return _render_page(build_venue_page(_parse_id(venue_id), _get_locale()))


@blueprint.errorhandler(NotFoundError)
def show_not_found(_error: NotFoundError) -> Response:
    texts = get_texts(_get_locale(), "not_found")
    page = Page("games", "", texts["title"], texts["description"], facts=[], is_indexable=False)
    return _render_page(page, status=404)


def _parse_id(text: str) -> UUID:
    try:
        return UUID(text)
    except ValueError:
        raise NotFoundError("not_found", "id is not a UUID") from None


def _get_locale() -> Locale:
    """Return the browser's most preferred language that has texts, with its region."""
    tags = [tag for tag in request.accept_languages.values() if tag[:2].lower() in set(Language)]
    language, _, region = (tags[0] if tags else "").partition("-")
    is_region_valid = len(region) == 2 and region.isascii() and region.isalpha()
    return resolve_locale(None, f"{language.lower()}-{region.upper() if is_region_valid else ''}")


def _render_page(page: Page, status: int = 200) -> Response:
    locale = _get_locale()
    body = render_template(
        "share_page.html",
        page=page,
        language=locale.language,
        texts=get_texts(locale, "page"),
        public_url=get_settings().public_url,
    )
    return Response(body, status, PAGE_HEADERS)
