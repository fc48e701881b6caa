from unittest.mock import Mock

from floodlit.core import jobs


def test_batches_run_until_none_is_left():
    task, run_batch = Mock(), Mock(side_effect=[True, True, False])

    jobs.run_batches(task, run_batch)

    assert (run_batch.call_count, task.apply_async.call_count) == (3, 0)


def test_endless_backlog_yields_worker_after_time_slice(monkeypatch):
    monkeypatch.setattr(jobs, "TIME_SLICE_SECONDS", 0)
    task = Mock()

    jobs.run_batches(task, lambda: True)

    task.apply_async.assert_called_once_with((), retry=False, priority=jobs.FOLLOW_UP_PRIORITY)
