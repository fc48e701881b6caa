"""The language and formats of text that the server writes for a user."""

import json
from datetime import datetime
from functools import cache, lru_cache
from importlib.resources import files

from babel import Locale, localedata
from babel.dates import format_skeleton, format_time

from floodlit.accounts.models import Language, User


@lru_cache(maxsize=256)
def resolve_locale(language: str | None, device_locale: str) -> Locale:
    """Return `language`, else the phone's, else English, with the phone's regional formats."""
    device_language, _, region = device_locale.partition("-")
    if language is None:
        language = device_language if device_language in set(Language) else Language.EN
    regional_name = f"{language}_{region}"
    return Locale.parse(regional_name if localedata.exists(regional_name) else str(language))


def get_user_locale(user: User) -> Locale:
    return resolve_locale(user.language, user.device_locale)


@cache
def load_translations(package_name: str, language: str) -> dict[str, dict[str, str]]:
    """Return the package's `locales/<language>.json`: `str.format` templates, by group."""
    path = files(package_name) / "locales" / f"{language}.json"
    translations: dict[str, dict[str, str]] = json.loads(path.read_text(encoding="utf-8"))
    return translations


def format_day_and_time(local_time: datetime, locale: Locale) -> tuple[str, str]:
    day = format_skeleton("MMMEd", local_time, locale=locale)
    return day, format_time(local_time, "short", locale=locale)
