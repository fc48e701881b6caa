"""Renders a notification from its kind and params, in the reader's locale."""

from datetime import datetime
from functools import lru_cache
from typing import Any, NamedTuple
from zoneinfo import ZoneInfo

from babel import Locale

from floodlit.accounts.translations import format_day_and_time, load_translations
from floodlit.core.money import format_money
from floodlit.notifications.kinds import NotificationKind


class NotificationText(NamedTuple):
    title: str
    body: str


def get_translations(locale: Locale) -> dict[str, dict[str, str]]:
    return load_translations("floodlit.notifications", locale.language)


# Babel's formatting would otherwise be most of the cost of an inbox page.
@lru_cache(maxsize=8192)
def _format_instant(instant: str, time_zone: str, locale: Locale) -> tuple[str, str]:
    local_time = datetime.fromisoformat(instant).astimezone(ZoneInfo(time_zone))
    return format_day_and_time(local_time, locale)


_format_money = lru_cache(maxsize=1024)(format_money)


def _build_values(params: dict[str, Any], locale: Locale) -> dict[str, str]:
    venue_name, title = params.get("venue_name", ""), params.get("title")
    game_format = get_translations(locale)["formats"]["game"]
    values = {
        "venue": venue_name,
        "game": game_format.format(title=title, venue=venue_name) if title else venue_name,
        "sender_name": params.get("sender_name", ""),
        "text": params.get("text") or "",
    }
    if "start" in params:
        day, time = _format_instant(params["start"], params["time_zone"], locale)
        values |= {"start": f"{day}, {time}", "start_time": time}
    if "expires_at" in params:
        _, time = _format_instant(params["expires_at"], params["time_zone"], locale)
        values["expiry_time"] = time
    if "amount_minor" in params:
        values["amount"] = _format_money(params["amount_minor"], params["currency"], str(locale))
    return values


def render_notification(
    kind: NotificationKind, params: dict[str, Any], locale: Locale
) -> NotificationText:
    translations = get_translations(locale)
    templates = translations[kind]
    values = _build_values(params, locale)
    body = templates["body"].format_map(values)
    if values["text"] and kind is not NotificationKind.CHAT_MESSAGE:
        body += " " + translations["formats"]["reason"].format_map(values)
    return NotificationText(templates["title"].format_map(values), body)
