from unittest.mock import Mock

from floodlit.core.database import db, run_after_commit


def test_callback_runs_once_after_commit():
    callback = Mock()
    run_after_commit(callback)

    db.session.commit()
    db.session.commit()

    callback.assert_called_once()


def test_rollback_discards_callback():
    callback = Mock()
    run_after_commit(callback)

    db.session.rollback()
    db.session.commit()

    callback.assert_not_called()


def test_savepoint_release_does_not_run_callback():
    callback = Mock()
    run_after_commit(callback)

    db.session.begin_nested().commit()

    callback.assert_not_called()


def test_failing_callback_does_not_stop_the_next():
    callback = Mock()
    run_after_commit(Mock(side_effect=ConnectionError))
    run_after_commit(callback)

    db.session.commit()

    callback.assert_called_once()
