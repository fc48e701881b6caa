"""Two API processes, a worker, beat and a Redis of their own, with a method for each fault."""

import sys
import time
from threading import Event

from redis import ConnectionError as RedisConnectionError
from redis import Redis
from sqlalchemy import text

from floodlit.core.database import db
from tests.fixtures.processes import find_free_port, kill_process_group, wait_until

OUTAGE_SECONDS = 2
APPLICATION_NAME = "floodlit-fault-test"
CELERY_COMMAND = [sys.executable, "-m", "celery", "--quiet", "-A", "floodlit.worker"]


class StallingMiddleware:
    """Lets the processor act on a request, then withholds the response while it is stalled."""

    def __init__(self, wsgi_app):
        self.wsgi_app = wsgi_app
        self.is_responsive = Event()
        self.is_responsive.set()

    def __call__(self, environ, start_response):
        response = self.wsgi_app(environ, start_response)
        self.is_responsive.wait()
        return response


class Cluster:
    def __init__(self, start_process, start_api_process, data_directory, environment):
        self.start_process = start_process
        self.start_api_process = start_api_process
        self.data_directory = data_directory
        self.redis_port = find_free_port()
        self.environment = environment | {
            "REDIS_URL": f"redis://127.0.0.1:{self.redis_port}/0",
            "PGAPPNAME": APPLICATION_NAME,
        }
        self.start_redis()
        self.start_worker()
        schedule_path = data_directory / "beat-schedule"
        start_process([*CELERY_COMMAND, "beat", "--schedule", schedule_path], **self.environment)
        self.api_ports = [find_free_port(), find_free_port()]
        self.apis = [start_api_process(port, **self.environment) for port in self.api_ports]

    def start_redis(self):
        options = ["--bind", "127.0.0.1", "--port", str(self.redis_port), "--save", ""]
        self.redis = self.start_process(["redis-server", *options, "--dir", self.data_directory])
        wait_until(self.is_redis_running)

    def is_redis_running(self):
        try:
            return Redis("127.0.0.1", self.redis_port).ping()
        except RedisConnectionError:
            return False

    def start_worker(self):
        command = [*CELERY_COMMAND, "worker", "--concurrency", "2"]
        self.worker = self.start_process(command, **self.environment)

    def is_worker_consuming(self):
        clients = Redis("127.0.0.1", self.redis_port).client_list()
        return any(client["cmd"] == "brpop" for client in clients)

    def restart_first_api(self):
        kill_process_group(self.apis[0].process)
        time.sleep(OUTAGE_SECONDS)
        self.apis[0] = self.start_api_process(self.api_ports[0], **self.environment)

    def restart_worker(self):
        kill_process_group(self.worker)
        time.sleep(OUTAGE_SECONDS)
        self.start_worker()
        wait_until(self.is_worker_consuming)

    def restart_redis(self):
        kill_process_group(self.redis)
        time.sleep(OUTAGE_SECONDS)
        self.start_redis()

    def drop_database_connections(self):
        statement = text("""
            SELECT pg_terminate_backend(pid) FROM pg_stat_activity
            WHERE datname = current_database() AND application_name = :name
        """)
        assert db.session.execute(statement, {"name": APPLICATION_NAME}).all()
        db.session.commit()
