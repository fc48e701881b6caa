from uuid import UUID, uuid4

import pytest
from flask import Flask, g
from pydantic import Field
from sqlalchemy import func, select

from floodlit.accounts.models import User
from floodlit.core.database import db, init_database
from floodlit.core.error_handlers import init_error_handlers
from floodlit.core.errors import ConflictError
from floodlit.core.routing import ApiBlueprint
from floodlit.core.schemas import RequestSchema, Schema

blueprint = ApiBlueprint(__name__, url_prefix="")
CALLER_ID = uuid4()


class SampleBody(RequestSchema):
    display_name: str = Field(min_length=3)
    weight: float = 1


class SampleQuery(RequestSchema):
    tags: list[str] = Field(default=[])


class SampleResult(Schema):
    value: str


@blueprint.post("/samples", status=201)
def create_sample(body: SampleBody) -> SampleResult:
    user = User(display_name=body.display_name)
    db.session.add(user)
    db.session.flush()
    if body.display_name == "conflict":
        raise ConflictError("conflict", "display_name=conflict")
    return SampleResult(value=str(user.id))


@blueprint.get("/samples/<sample_id>")
def get_sample(sample_id: UUID, query: SampleQuery) -> SampleResult:
    return SampleResult(value="+".join(query.tags))


@pytest.fixture
def client(settings):
    app = Flask(__name__)
    app.extensions["settings"] = settings
    init_database(app, settings)
    init_error_handlers(app)
    app.before_request(lambda: setattr(g, "user_id", CALLER_ID))
    app.register_blueprint(blueprint)
    yield app.test_client()
    with app.app_context():
        db.engine.dispose()


def count_users():
    return db.session.scalar(select(func.count(User.id)))


def test_successful_view_is_committed(client):
    response = client.post("/samples", json={"displayName": "Ana"})

    assert (response.status_code, count_users()) == (201, 1)


def test_failed_view_is_rolled_back(client):
    response = client.post("/samples", json={"displayName": "conflict"})

    assert (response.status_code, count_users()) == (409, 0)


@pytest.mark.parametrize(
    ("body", "expected_field"),
    [
        ("", "displayName"),
        ('{"displayName": " a "}', "displayName"),
        ('{"displayName": "An\\u0000a"}', "displayName"),
        ('{"displayName": "Ana", "weight": NaN}', "weight"),
        ('{"displayName": "Ana", "weight": 1e999}', "weight"),
        ('{"displayName": "\\ud800"}', "body"),
        ("[" * 5000, "body"),
        (b"\xff\xfe", "body"),
    ],
    ids=["empty", "short", "nul", "nan", "huge", "surrogate", "nested", "binary"],
)
def test_malformed_body_names_the_field(client, body, expected_field):
    response = client.post("/samples", data=body)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [expected_field])


def test_malformed_path_names_the_parameter(client):
    assert list(client.get("/samples/1").json["fieldErrors"]) == ["sampleId"]


def test_repeated_query_keys_form_a_list(client):
    assert client.get(f"/samples/{uuid4()}?tags=a&tags=b").json == {"value": "a+b"}


def test_oversized_body_names_the_limit(client):
    response = client.post("/samples", json={"displayName": "a" * 70_000})

    assert (response.status_code, response.json["params"]) == (413, {"maxBytes": 65536})


def test_simultaneous_posts_with_one_idempotency_key_create_one_row(client, run_concurrently):
    def post_sample():
        return client.application.test_client().post(
            "/samples", json={"displayName": "Ana"}, headers={"Idempotency-Key": "key"}
        )

    responses = run_concurrently([post_sample] * 5)

    assert len({response.json["value"] for response in responses}) == count_users() == 1


def test_idempotency_key_of_another_request_is_refused(client):
    headers = {"Idempotency-Key": "key"}
    client.post("/samples", json={"displayName": "Ana"}, headers=headers)

    response = client.post("/samples", json={"displayName": "Ben"}, headers=headers)

    assert response.json["code"] == "idempotency_key_reused"
