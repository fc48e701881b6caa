from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import update

from dev.fakes.feeds import build_calendar
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.imports import tasks
from floodlit.imports.locks import try_lock_feed_run
from floodlit.imports.models import Feed


@pytest.fixture
def get_enqueued_ids(monkeypatch):
    monkeypatch.setattr(tasks.import_feed, "apply_async", enqueue := Mock())
    return lambda: [call.args[0][0] for call in enqueue.call_args_list]


@pytest.fixture
def requested_feed(create_feed):
    feed = create_feed(run_requested_at=get_current_time())
    db.session.commit()
    return feed


def test_beat_requests_runs_every_6_hours(app):
    entry = app.extensions["celery"].conf.beat_schedule[tasks.request_scheduled_runs.name]

    assert (entry["schedule"].hour, entry["schedule"].minute) == ({0, 6, 12, 18}, {0})


def test_schedule_enqueues_one_task_per_active_feed(create_feed, get_enqueued_ids):
    active_feeds = [create_feed(url=f"https://feeds.example/{index}.ics") for index in range(2)]
    create_feed(is_paused=True)
    db.session.commit()

    tasks.request_scheduled_runs()

    assert sorted(get_enqueued_ids()) == sorted(str(feed.id) for feed in active_feeds)


def test_dropped_task_is_enqueued_again(create_feed, get_enqueued_ids):
    feed = create_feed(run_requested_at=get_current_time() - timedelta(minutes=5))
    db.session.commit()

    tasks.enqueue_dropped_runs()

    assert get_enqueued_ids() == [str(feed.id)]


def test_feed_is_not_fetched_while_another_run_is_in_progress(requested_feed, adapters):
    adapters.feed_client = Mock()
    assert try_lock_feed_run(requested_feed.id)

    tasks.import_feed(str(requested_feed.id))

    adapters.feed_client.fetch.assert_not_called()


def test_repeated_task_fetches_once(requested_feed, adapters):
    adapters.feed_client = Mock(fetch=Mock(return_value=build_calendar().encode()))

    tasks.import_feed(str(requested_feed.id))
    tasks.import_feed(str(requested_feed.id))

    adapters.feed_client.fetch.assert_called_once()


def test_edit_during_a_fetch_discards_its_result(requested_feed, adapters):
    def edit_feed(_url):
        with db.engine.begin() as connection:
            connection.execute(update(Feed).values(run_requested_at=get_current_time()))
        return build_calendar().encode()

    adapters.feed_client = Mock(fetch=edit_feed)

    tasks.import_feed(str(requested_feed.id))

    db.session.refresh(requested_feed)
    assert (requested_feed.is_running, requested_feed.last_run) == (True, None)


def test_unexpected_error_is_recorded_and_ends_the_request(requested_feed, adapters):
    adapters.feed_client = Mock(fetch=Mock(side_effect=ZeroDivisionError))

    with pytest.raises(ZeroDivisionError):
        tasks.import_feed(str(requested_feed.id))

    db.session.refresh(requested_feed)
    assert (requested_feed.is_running, requested_feed.last_run["errorCode"]) == (False, "internal")
