"""Each field of each route's valid request, replaced in turn by a value that breaks naive code."""

import json

import pytest

from floodlit.core.routing import ApiView
from tests.access.conftest import fill_ids
from tests.access.routes_table import ROUTES

JSON_VALUES = ['"a\\u0000b"', "NaN", "1e400", "9" * 30, '"0001-01-01T00:00:00+23:00"', "[" * 999]
QUERY_VALUES = ["a\x00b", "NaN", "1e400", "9" * 30, "9999-12-31T23:59:59-23:00", "%_\\'"]


def build_requests(view, row, ids):
    """Yield the name of each field with the options of a request that has a bad value in it."""
    for source, schema in view.input_schemas.items():
        for field in schema.model_fields.values():
            if source == "query":
                for value in QUERY_VALUES:
                    yield field.alias, {"query_string": row.query | {field.alias: value}}
            elif source == "body":
                template = json.dumps(fill_ids(row.body or {}, ids) | {field.alias: "VALUE"})
                for value in JSON_VALUES:
                    yield field.alias, {"data": template.replace('"VALUE"', value)}


@pytest.mark.parametrize("view_name", ROUTES)
def test_bad_value_is_never_a_server_error(
    view_name, app, rules_by_view_name, build_scenario, create_client
):
    rule, row, scenario = rules_by_view_name[view_name], ROUTES[view_name], build_scenario()
    view = app.view_functions[rule.endpoint]
    client = create_client(scenario.users.get(max(row.allowed_roles, default=None)))
    (method,) = rule.methods - {"HEAD", "OPTIONS"}
    _, path = rule.build(scenario.ids | fill_ids(row.path, scenario.ids), append_unknown=False)
    _, bad_path = rule.build(dict.fromkeys(rule.arguments, "a\x00b"))
    requests = [("path", {"path": bad_path})]
    if isinstance(view, ApiView):
        requests += build_requests(view, row, scenario.ids)

    failures = [
        (name, options)
        for name, options in requests
        if client.open(method=method, **{"path": path} | options).status_code >= 500
    ]

    assert failures == []
