from datetime import UTC, datetime, timedelta
from string import Formatter

import pytest

from floodlit.accounts.models import Language
from floodlit.accounts.translations import load_translations
from floodlit.core.clock import get_current_time
from floodlit.notifications.kinds import NotificationKind
from floodlit.notifications.tasks import delete_old_notifications

INBOX_URL = "/api/v1/notifications"


@pytest.fixture
def user(create_user):
    return create_user(device_locale="en-GB")


@pytest.fixture
def client(create_client, user):
    return create_client(user)


def get_items(client):
    return client.get(INBOX_URL).json["items"]


def get_unread_count(client):
    return client.get(f"{INBOX_URL}/unread-count").json["count"]


def test_item_shows_start_in_zone_of_venue(client, user, create_notification):
    create_notification(user, time_zone="Europe/Madrid")

    assert get_items(client)[0]["body"].endswith("Monday 7s at Haggerston Park, Mon 12 Jan, 20:00.")


def test_clock_format_follows_region(client, user, create_notification):
    user.device_locale = "en-US"
    create_notification(user, NotificationKind.GAME_REMINDER)

    assert get_items(client)[0]["title"].split() == ["Kick-off", "at", "7:00", "PM"]


def test_existing_item_follows_language_change(client, user, create_notification):
    create_notification(user)

    client.patch("/api/v1/me", json={"language": "es"})

    assert get_items(client)[0]["title"] == "¡Tienes plaza!"


def test_amount_uses_decimals_of_currency(client, user, create_notification):
    create_notification(user, NotificationKind.PAYMENT_RECEIPT, amount_minor=1500, currency="JPY")

    assert get_items(client)[0]["title"] == "You paid JP¥1,500"


def test_braces_in_title_stay_text(client, user, create_notification):
    create_notification(user, title="{venue} {0.__class__}")

    assert "{venue} {0.__class__} at Haggerston Park" in get_items(client)[0]["body"]


def test_rejection_gives_reason(client, user, create_notification):
    create_notification(user, NotificationKind.VENUE_REJECTED, text="Private ground")

    assert get_items(client)[0]["body"].endswith("Reason: Private ground")


@pytest.mark.parametrize("language", Language)
def test_every_kind_renders(client, user, create_notification, language):
    user.language = language
    params = {"expires_at": datetime(2099, 1, 12, tzinfo=UTC), "text": "Text", "sender_name": "Tom"}
    for kind in NotificationKind:
        create_notification(user, kind, amount_minor=650, currency="GBP", **params)

    items = client.get(INBOX_URL, query_string={"limit": 100}).json["items"]

    assert {item["kind"] for item in items} == set(NotificationKind) - {"chat_message"}


@pytest.mark.parametrize(
    "package_name", ["floodlit.accounts", "floodlit.notifications", "floodlit.sharing"]
)
@pytest.mark.parametrize("language", ["es", "pt"])
def test_translations_have_keys_and_placeholders_of_english(package_name, language):
    def get_placeholders(translations):
        return {
            (group, key): {field for _, field, _, _ in Formatter().parse(template) if field}
            for group, templates in translations.items()
            for key, template in templates.items()
        }

    expected_placeholders = get_placeholders(load_translations(package_name, "en"))

    assert get_placeholders(load_translations(package_name, language)) == expected_placeholders


def test_pages_are_newest_first(client, user, create_notification):
    create_notification(user, NotificationKind.GAME_CHANGED)
    create_notification(user, NotificationKind.GAME_CANCELLED)

    first_page = client.get(INBOX_URL, query_string={"limit": 1}).json
    second_page = client.get(INBOX_URL, query_string={"cursor": first_page["nextCursor"]}).json

    kinds = [item["kind"] for item in first_page["items"] + second_page["items"]]
    assert kinds == ["game_cancelled", "game_changed"]


def test_inbox_omits_other_users(client, create_user, create_notification):
    create_notification(create_user())

    assert get_items(client) == []


def test_marking_inbox_read_leaves_newer_item_unread(client, user, create_notification):
    create_notification(user)
    seen_item = get_items(client)[0]
    create_notification(user)

    client.put(f"{INBOX_URL}/read", json={"until": seen_item["createdAt"]})

    assert get_unread_count(client) == 1


def test_marking_one_item_read(client, user, create_notification):
    create_notification(user)

    client.put(f"{INBOX_URL}/{get_items(client)[0]['id']}/read")

    assert get_items(client)[0]["isRead"] is True


def test_stranger_cannot_mark_item_read(
    client, user, create_notification, create_client, create_user
):
    create_notification(user)

    create_client(create_user()).put(f"{INBOX_URL}/{get_items(client)[0]['id']}/read")

    assert get_unread_count(client) == 1


def test_deduplication_key_notifies_once(client, user, create_notification):
    create_notification(user, deduplication_key="series:1")
    create_notification(user, deduplication_key="series:1")

    assert get_unread_count(client) == 1


def test_deleted_user_is_not_notified(create_user, create_notification, get_notification_kinds):
    deleted_user = create_user(deleted_at=get_current_time())

    create_notification(deleted_user)

    assert get_notification_kinds(deleted_user) == []


def test_missing_param_fails_in_causing_transaction(user, create_notification):
    with pytest.raises(KeyError, match="amount"):
        create_notification(user, NotificationKind.PAYMENT_RECEIPT)


def test_item_is_deleted_after_90_days(client, user, create_notification, time_machine):
    create_notification(user)
    time_machine.move_to(get_current_time() + timedelta(days=91))

    delete_old_notifications.run()

    assert get_items(client) == []
