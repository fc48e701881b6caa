"""Celery set-up. A task runs in an app context and commits its own work."""

import logging
import time
from collections.abc import Callable
from datetime import timedelta
from typing import TYPE_CHECKING, Any

from celery import Celery, Task, shared_task
from celery.schedules import crontab
from flask import Flask
from kombu.exceptions import OperationalError

from floodlit.core.database import db, run_after_commit
from floodlit.core.settings import Settings

logger = logging.getLogger(__name__)

# Task is generic in its type stubs only.
if TYPE_CHECKING:
    AnyTask = Task[Any, Any]
else:
    AnyTask = Task

# Redis serves priority 0, the default, first. So beat's tasks overtake a burst of others.
FOLLOW_UP_PRIORITY = 9
TIME_SLICE_SECONDS = 5

_beat_schedule: dict[str, dict[str, Any]] = {}


def periodic_task(schedule: timedelta | crontab) -> Callable[[Callable[[], None]], AnyTask]:
    """Declare a task that Celery beat runs on `schedule`."""

    def register_task(function: Callable[[], None]) -> AnyTask:
        name = f"{function.__module__}.{function.__name__}"
        _beat_schedule[name] = {"task": name, "schedule": schedule}
        return shared_task(name=name)(function)

    return register_task


def enqueue_after_commit(task: AnyTask, *arguments: object) -> None:
    """Enqueue `task` once the transaction commits.

    The message is dropped when the broker is down, so the work must also be a row that a periodic
    task picks up.
    """

    def enqueue_task() -> None:
        try:
            task.apply_async(arguments, retry=False, priority=FOLLOW_UP_PRIORITY)
        except OperationalError as error:
            logger.warning("task=%s was not enqueued: %s", task.name, error)

    run_after_commit(enqueue_task)


def run_batches(task: AnyTask, run_batch: Callable[[], bool]) -> None:
    """Call and commit `run_batch` until it returns False, as the body of the periodic `task`.

    After one time slice the task enqueues itself again, so that a long backlog or a slow service
    cannot occupy every worker process.
    """
    deadline = time.monotonic() + TIME_SLICE_SECONDS
    while run_batch():
        if time.monotonic() >= deadline:
            enqueue_after_commit(task)
            break
        db.session.commit()
    db.session.commit()


def init_jobs(app: Flask, settings: Settings) -> None:
    class AppContextTask(AnyTask):
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:celery:",
            "socket_connect_timeout": 1,
            "socket_timeout": 5,
            "max_retries": 0,
        },
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        task_ignore_result=True,
        # A prefetched message can no longer be overtaken by one of higher priority.
        worker_prefetch_multiplier=1,
        worker_hijack_root_logger=False,
        beat_schedule=_beat_schedule,
    )
    celery.set_default()
    app.extensions["celery"] = celery
