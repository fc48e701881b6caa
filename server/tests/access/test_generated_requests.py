"""Requests generated from the OpenAPI document, valid and not. EXAMPLE_COUNT runs more of them."""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, settings
from pydantic.alias_generators import to_camel, to_snake
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from floodlit.openapi import build_document
from tests.access.conftest import fill_ids
from tests.access.routes_table import ROUTES

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_dict(build_document())
schema.config.phases.update(phases=["fuzzing"])
schema.config.generation.update(allow_x00=True)


@pytest.fixture
def scenario(build_scenario):
    return build_scenario()


def use_existing_ids(values, ids):
    """Random ids would end every request at a 404."""
    if not isinstance(values, dict):
        return values
    known_values = {to_camel(name): value for name, value in ids.items()}
    return values | {name: known_values[name] for name in values.keys() & known_values.keys()}


@schema.parametrize()
@settings(
    max_examples=int(os.environ.get("EXAMPLE_COUNT", 10)),
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_generated_request_gets_a_documented_response(case, app, scenario, create_client):
    row = ROUTES[to_snake(case.operation.definition.raw["operationId"])]
    ids = scenario.ids | fill_ids(row.path, scenario.ids)
    case.path_parameters = use_existing_ids(case.path_parameters, ids)
    case.body = use_existing_ids(case.body, ids)
    client = create_client(scenario.users.get(max(row.allowed_roles, default=None)))
    headers = {"Authorization": client.environ_base.get("HTTP_AUTHORIZATION", "")}

    with app.app_context():
        response = case.call(app=app, headers=headers)

    case.validate_response(response, checks=CHECKS)
