"""The real client against a server of the test's own, on loopback."""

import gzip
import socket
import time
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

import pytest

from floodlit.adapters.feeds import (
    MAX_FEED_BYTES,
    FeedError,
    HttpFeedClient,
    is_public_address,
    resolve_public_address,
)


class FeedHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.requests.append((self.headers["Host"], self.path))
        status, headers, chunks = self.server.responses[self.path]
        self.send_response(status)
        for name, value in headers.items():
            self.send_header(name, value)
        self.end_headers()
        with suppress(ConnectionError):
            for chunk in chunks:
                self.wfile.write(chunk)

    def log_message(self, *_arguments):
        pass


@pytest.fixture
def server():
    with ThreadingHTTPServer(("127.0.0.1", 0), FeedHandler) as server:
        server.requests, server.responses = [], {}
        Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
        yield server
        server.shutdown()


@pytest.fixture
def fetch_feed(server):
    """Fetch /feed with the test's server standing in for the public host feeds.example."""

    def resolve_address(host):
        return "127.0.0.1" if host == "feeds.example" else resolve_public_address(host)

    def fetch(timeout_seconds=30):
        client = HttpFeedClient(resolve_address, timeout_seconds)
        return client.fetch(f"http://feeds.example:{server.server_port}/feed")

    return fetch


def get_error_code(function, *arguments):
    with pytest.raises(FeedError) as error:
        function(*arguments)
    return error.value.code


def test_request_goes_to_the_checked_address_with_the_original_host(server, fetch_feed):
    server.responses["/feed"] = (200, {}, [b"calendar"])

    assert fetch_feed() == b"calendar"
    assert server.requests == [(f"feeds.example:{server.server_port}", "/feed")]


def test_redirect_is_followed(server, fetch_feed):
    server.responses["/feed"] = (302, {"Location": "/moved"}, [])
    server.responses["/moved"] = (200, {}, [b"calendar"])

    assert fetch_feed() == b"calendar"


@pytest.mark.parametrize("location", ["/feed", "file:///feed.ics"], ids=["loop", "other scheme"])
def test_bad_redirect_fails(server, fetch_feed, location):
    server.responses["/feed"] = (302, {"Location": location}, [])

    assert get_error_code(fetch_feed) == "bad_redirect"


def test_private_address_is_refused_without_connecting(server):
    url = f"http://127.0.0.1:{server.server_port}/feed"

    assert get_error_code(HttpFeedClient().fetch, url) == "private_address"
    assert server.requests == []


def test_redirect_to_a_private_address_is_refused_without_connecting(server, fetch_feed):
    server.responses["/feed"] = (302, {"Location": f"http://127.0.0.1:{server.server_port}/x"}, [])

    assert get_error_code(fetch_feed) == "private_address"
    assert [path for _, path in server.requests] == ["/feed"]


@pytest.mark.parametrize(
    "address",
    [
        *("127.0.0.1", "10.0.0.1", "172.16.0.1", "192.168.0.1", "169.254.0.1", "100.64.0.1"),
        *("0.0.0.0", "224.0.0.1", "::1", "fc00::1", "fe80::1", "::ffff:127.0.0.1"),
        *("64:ff9b::7f00:1", "2002:7f00:1::"),
    ],
)
def test_address_is_classified_as_private(address):
    assert not is_public_address(address)


@pytest.mark.parametrize("address", ["93.184.216.34", "2606:2800:220:1::1"])
def test_address_is_classified_as_public(address):
    assert is_public_address(address)


def test_host_with_one_private_address_is_refused(monkeypatch):
    entries = [(0, 0, 0, "", (address, 0)) for address in ("93.184.216.34", "127.0.0.1")]
    monkeypatch.setattr(socket, "getaddrinfo", lambda *_arguments: entries)

    assert get_error_code(resolve_public_address, "feeds.example") == "private_address"


@pytest.mark.parametrize(
    ("status", "expected_code"), [(404, "not_found"), (403, "refused"), (500, "source_error")]
)
def test_error_status_fails(server, fetch_feed, status, expected_code):
    server.responses["/feed"] = (status, {}, [])

    assert get_error_code(fetch_feed) == expected_code


def test_body_that_ends_early_fails(server, fetch_feed):
    server.responses["/feed"] = (200, {"Content-Length": "100"}, [b"calendar"])

    assert get_error_code(fetch_feed) == "unreachable"


def test_size_limit_applies_after_decompression(server, fetch_feed):
    body = gzip.compress(bytes(MAX_FEED_BYTES + 1))
    server.responses["/feed"] = (200, {"Content-Encoding": "gzip"}, [body])

    assert get_error_code(fetch_feed) == "too_large"


def test_source_that_sends_slowly_times_out(server, fetch_feed):
    server.responses["/feed"] = (200, {}, (time.sleep(0.05) or b"x" for _ in range(200)))

    assert get_error_code(fetch_feed, 0.3) == "timeout"
