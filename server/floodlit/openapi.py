"""Prints the OpenAPI document: `python -m floodlit.openapi`.

flask-openapi3 only describes the routes. Its own request parser rebuilds a JSON schema on every
request, so `core.routing` validates with pydantic directly.
"""

import json
import re
from collections.abc import Callable
from typing import Any

from flask import Flask
from flask_openapi3.models.info import Info
from flask_openapi3.openapi import OpenAPI
from pydantic.alias_generators import to_camel
from pydantic.json_schema import models_json_schema

from floodlit.app import register_domains
from floodlit.core.errors import ErrorResponse
from floodlit.core.modules import import_modules
from floodlit.core.routing import ApiView


def build_signature(view: ApiView) -> Callable[[], None]:
    """Return a function with the annotations and docstring that flask-openapi3 reads."""

    def view_stub() -> None: ...

    view_stub.__doc__ = view.function.__doc__
    view_stub.__annotations__ = {"path": view.path_schema, **view.input_schemas}
    return view_stub


def build_socket_schemas() -> dict[str, Any]:
    """Return the payloads that each `*sockets` module lists in CLIENT_ and SERVER_PAYLOADS."""
    modes = {"CLIENT_PAYLOADS": "validation", "SERVER_PAYLOADS": "serialization"}
    payloads: list[Any] = [
        (schema, mode)
        for module in import_modules("floodlit", "sockets")
        for name, mode in modes.items()
        for schema in getattr(module, name, [])
    ]
    _, document = models_json_schema(payloads, ref_template="#/components/schemas/{model}")
    return dict(document.get("$defs", {}))


def build_document() -> dict[str, Any]:
    app = Flask("floodlit", static_folder=None)
    register_domains(app)
    openapi = OpenAPI(
        "floodlit",
        info=Info(title="Floodlit", version="1"),
        security_schemes={"session": {"type": "http", "scheme": "bearer"}},
        validation_error_model=ErrorResponse,
    )
    for rule in sorted(app.url_map.iter_rules(), key=lambda rule: (rule.rule, rule.endpoint)):
        view = app.view_functions[rule.endpoint]
        if not isinstance(view, ApiView):
            continue
        (method,) = (rule.methods or set()) - {"HEAD", "OPTIONS"}
        describe_route = getattr(openapi, method.lower())(
            re.sub(r"<(\w+)>", lambda match: f"<{to_camel(match[1])}>", rule.rule),
            endpoint=view.function.__name__,
            operation_id=to_camel(view.function.__name__),
            security=None if view.is_public else [{"session": []}],
            responses={
                view.status: view.response_schema,
                **dict.fromkeys((422, "4XX", "5XX"), ErrorResponse),
            },
        )
        describe_route(build_signature(view))

    document: dict[str, Any] = openapi.api_doc
    schemas = build_socket_schemas() | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


if __name__ == "__main__":
    print(json.dumps(build_document(), indent=2, ensure_ascii=False))
