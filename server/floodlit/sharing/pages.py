"""The content of the public pages. It names no player, and reads nothing that depends on one."""

from dataclasses import dataclass
from uuid import UUID

from babel import Locale
from sqlalchemy import bindparam

from floodlit.accounts.translations import format_day_and_time, load_translations
from floodlit.core.clock import get_current_time
from floodlit.core.errors import NotFoundError
from floodlit.core.money import format_money
from floodlit.core.sql import NOW, fetch_rows
from floodlit.organizing.rows import ROW_QUERY, build_row_fields
from floodlit.organizing.schemas import TimeslotRow
from floodlit.timeslots.models import Timeslot
from floodlit.timeslots.rules import TimeslotStatus
from floodlit.venues.models import Venue
from floodlit.venues.queries import get_visible_venue

VENUE_GAME_COUNT = 5

_GAME_QUERY = (
    ROW_QUERY.add_columns(Timeslot.is_link_only, Venue.name, Venue.city_name, Venue.time_zone)
    .join_from(Timeslot, Venue)
    .where(Timeslot.id == bindparam("timeslot_id"))
)
_VENUE_GAMES_QUERY = ROW_QUERY.where(
    Timeslot.venue_id == bindparam("venue_id"), Timeslot.starts_at > NOW, Timeslot.is_listed
).limit(VENUE_GAME_COUNT)


@dataclass
class Fact:
    label: str
    value: str
    path: str | None = None


@dataclass
class Page:
    path: str
    badge: str
    title: str
    description: str
    facts: list[Fact]
    is_indexable: bool = True
    credit: str | None = None


def get_texts(locale: Locale, group: str) -> dict[str, str]:
    return load_translations("floodlit.sharing", locale.language)[group]


def build_game_page(timeslot_id: UUID, locale: Locale) -> Page:
    now, texts = get_current_time(), get_texts(locale, "game")
    rows = fetch_rows(_GAME_QUERY, {"timeslot_id": timeslot_id, "now": now})
    if not rows:
        raise NotFoundError("timeslot_not_found", f"timeslot_id={timeslot_id} does not exist")
    row = rows[0]
    game = TimeslotRow.model_validate(build_row_fields(row, row.time_zone, now))
    facts = [
        Fact(texts["when"], texts["local_time"].format(start=_format_start(game, locale))),
        Fact(texts["where"], ", ".join(filter(None, [row.name, row.city_name]))),
        _describe_availability(game, locale),
        Fact(texts["price"], _describe_price(game, locale)),
    ]
    known_facts = [fact for fact in facts if fact.value]
    return Page(
        path=f"games/{game.id}",
        badge=get_texts(locale, "kind")[game.kind],
        title=_get_title(game, locale),
        description=" · ".join(fact.value for fact in known_facts),
        facts=known_facts,
        is_indexable=not row.is_link_only,
    )


def build_venue_page(venue_id: UUID, locale: Locale) -> Page:
    now, texts = get_current_time(), get_texts(locale, "venue")
    venue = get_visible_venue(venue_id, viewer=None)
    games = [
        TimeslotRow.model_validate(build_row_fields(row, venue.time_zone, now))
        for row in fetch_rows(_VENUE_GAMES_QUERY, {"venue_id": venue.id, "now": now})
    ]
    facts = [
        Fact(_format_start(game, locale), _get_title(game, locale), f"games/{game.id}")
        for game in games
    ]
    return Page(
        path=f"venues/{venue.id}",
        badge=venue.city_name or texts["badge"],
        title=venue.name,
        description=texts["description"],
        facts=facts or [Fact(texts["games"], texts["no_games"])],
        credit=venue.credit,
    )


def _get_title(game: TimeslotRow, locale: Locale) -> str:
    return game.title or get_texts(locale, "default_title")[game.kind]


def _format_start(game: TimeslotRow, locale: Locale) -> str:
    day, time = format_day_and_time(game.start, locale)
    return f"{day[:1].upper()}{day[1:]}, {time}"


def _describe_availability(game: TimeslotRow, locale: Locale) -> Fact:
    texts = get_texts(locale, "game")
    if game.status in (TimeslotStatus.CANCELLED, TimeslotStatus.FINISHED):
        return Fact(texts["status"], texts[game.status])
    if game.start <= get_current_time():
        return Fact(texts["status"], texts["started"])
    if game.spots_left is None:
        return Fact(texts["spots"], "")
    key = {0: "full", 1: "one_spot_left"}.get(game.spots_left, "spots_left")
    return Fact(texts["spots"], texts[key].format(count=game.spots_left))


def _describe_price(game: TimeslotRow, locale: Locale) -> str:
    if game.price_minor is None:
        return ""
    if game.price_minor == 0:
        return get_texts(locale, "game")["free"]
    return format_money(game.price_minor, game.currency, str(locale))
