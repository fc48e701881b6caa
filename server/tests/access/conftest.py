from io import BytesIO

import pytest
from PIL import Image
from sqlalchemy import event

from dev.fakes.google_identity import FakeGoogleIdentity
from floodlit.core.database import db
from floodlit.core.rate_limits import limiter
from tests.access.routes_table import ROUTES
from tests.access.scenario import ScenarioBuilder
from tests.fixtures.app import delete_all_rows


@pytest.fixture
def scenario_builder(request, adapters, processor, mailer, photo_store, feed_client):
    adapters.google_identity = FakeGoogleIdentity()
    return ScenarioBuilder(request.getfixturevalue)


@pytest.fixture
def build_scenario(scenario_builder, settings, monkeypatch):
    """Return a function that replaces all rows with a new scenario."""
    monkeypatch.setattr(limiter, "enabled", False)
    for name in ("ios_app_id", "android_package", "android_certificate_fingerprint"):
        monkeypatch.setattr(settings, name, "configured")

    def build(row_count=1):
        delete_all_rows()
        return scenario_builder.build(row_count)

    return build


@pytest.fixture
def statements():
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(db.engine, "before_cursor_execute", record_statement)


@pytest.fixture
def rules_by_view_name(app):
    return {rule.endpoint.rpartition(".")[2]: rule for rule in app.url_map.iter_rules()}


def fill_ids(value, ids):
    if isinstance(value, dict):
        return {name: fill_ids(item, ids) for name, item in value.items()}
    if isinstance(value, list):
        return [fill_ids(item, ids) for item in value]
    return value.format_map(ids) if isinstance(value, str) else value


def build_photo_form():
    content = BytesIO()
    Image.new("RGB", (4, 3)).save(content, "JPEG")
    content.seek(0)
    return {"file": (content, "photo.jpg")}


@pytest.fixture
def send_table_request(rules_by_view_name):
    """Return a function that sends the request of the route's row in the table."""

    def send(client, view_name, scenario):
        rule, row = rules_by_view_name[view_name], ROUTES[view_name]
        path_values = scenario.ids | fill_ids(row.path, scenario.ids)
        _, path = rule.build(path_values, append_unknown=False)
        (method,) = rule.methods - {"HEAD", "OPTIONS"}
        options = {"json": fill_ids(row.body, scenario.ids)} if row.body is not None else {}
        if view_name == "upload_photo":
            options = {"data": build_photo_form()}
        return client.open(path, method=method, query_string=row.query, **options)

    return send
