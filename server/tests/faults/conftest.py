from threading import Thread

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message
from werkzeug.serving import make_server

from dev.fakes.payments.processor import (
    API_KEY,
    URL_PREFIX,
    WEBHOOK_SECRET,
    FakeProcessor,
    create_webhook_sender,
)
from dev.fakes.payments.routes import create_processor_app
from tests.faults.cluster import Cluster, StallingMiddleware
from tests.fixtures.processes import find_free_port


class Mailbox(Message):
    def __init__(self):
        super().__init__()
        self.messages = []

    def handle_message(self, message):
        self.messages.append(message)


@pytest.fixture
def smtp_server():
    controller = Controller(Mailbox(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def remote_processor(settings):
    """The processor keeps its records in the tests' Redis, which no fault touches."""
    return FakeProcessor(settings.redis_url, settings.redis_key_prefix, send_webhook=None)


@pytest.fixture
def stalling_server(remote_processor):
    wsgi_app = StallingMiddleware(create_processor_app(remote_processor))
    server = make_server("127.0.0.1", 0, wsgi_app, threaded=True)
    Thread(target=server.serve_forever, daemon=True).start()
    yield server
    server.app.is_responsive.set()
    server.shutdown()


@pytest.fixture
def cluster(
    start_process, start_api_process, tmp_path, smtp_server, remote_processor, stalling_server
):
    environment = {
        "PAYMENT_GATEWAY_URL": f"http://127.0.0.1:{stalling_server.port}{URL_PREFIX}",
        "PAYMENT_API_KEY": API_KEY,
        "PAYMENT_WEBHOOK_SECRET": WEBHOOK_SECRET,
        "MAIL_SERVER": smtp_server.hostname,
        "MAIL_PORT": str(smtp_server.port),
        "MAIL_USE_TLS": "false",
        "MAIL_SENDER": "floodlit@example.com",
    }
    cluster = Cluster(start_process, start_api_process, tmp_path, environment)
    remote_processor.send_webhook = create_webhook_sender(cluster.apis[0].url)
    return cluster
