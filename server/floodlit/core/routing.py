"""Typed routes.

A view declares its input through annotations: `query`, `body` or `form` as a RequestSchema, and
any other parameter as a path segment. It returns a Schema, or None for 204. A request is one
transaction, committed when the view returns and rolled back when it raises.
"""

from collections.abc import Callable
from functools import update_wrapper
from typing import Any, TypeVar, get_args, get_origin, get_type_hints

from flask import Blueprint, Response, current_app, request
from pydantic import ValidationError, create_model
from pydantic.alias_generators import to_camel

from floodlit.core.database import db
from floodlit.core.errors import convert_validation_error
from floodlit.core.idempotency import claim_idempotency_key
from floodlit.core.schemas import RequestSchema, Unvalidated

API_PREFIX = "/api/v1"
MAX_JSON_BYTES = 64 * 1024

FunctionT = TypeVar("FunctionT", bound=Callable[..., Any])


class ApiView:
    def __init__(
        self,
        function: Callable[..., Any],
        *,
        status: int,
        is_public: bool,
        max_body_bytes: int,
        uses_generic_plans: bool,
        locks_session: bool,
    ) -> None:
        update_wrapper(self, function)
        hints = get_type_hints(function, include_extras=True)
        self.function = function
        self.is_public = is_public
        self.uses_generic_plans = uses_generic_plans
        self.locks_session = locks_session
        self.max_body_bytes = max_body_bytes
        return_type = hints.pop("return")
        if get_origin(return_type) is Unvalidated:
            [return_type] = get_args(return_type)
        self.response_schema = None if return_type is type(None) else return_type
        self.status = status if self.response_schema else 204
        self.input_schemas: dict[str, type[RequestSchema]] = {
            source: hints.pop(source) for source in ("query", "body", "form") if source in hints
        }
        self.path_schema = create_model("Path", __base__=RequestSchema, **hints)

    def __call__(self, **path_values: str) -> Response:
        request.max_content_length = self.max_body_bytes
        try:
            arguments = self.parse_arguments(path_values)
        except ValidationError as error:
            raise convert_validation_error(error) from None

        claim = claim_idempotency_key()
        if claim and claim.response_body is not None:
            return self.build_response(claim.response_body)

        result = self.function(**arguments)
        response_body = "" if result is None else result.model_dump_json()
        if claim:
            claim.response_body = response_body
        db.session.commit()
        return self.build_response(response_body)

    def parse_arguments(self, path_values: dict[str, str]) -> dict[str, Any]:
        camel_case_values = {to_camel(name): value for name, value in path_values.items()}
        arguments = dict(self.path_schema.model_validate(camel_case_values))
        if schema := self.input_schemas.get("query"):
            arguments["query"] = schema.model_validate(_read_query(schema))
        if schema := self.input_schemas.get("body"):
            arguments["body"] = schema.model_validate_json(_read_body() or "{}")
        if schema := self.input_schemas.get("form"):
            db.session.commit()  # Frees the connection while a slow upload arrives.
            arguments["form"] = schema.model_validate(
                request.form.to_dict() | request.files.to_dict()
            )
        return arguments

    def build_response(self, response_body: str) -> Response:
        return Response(response_body, self.status, mimetype="application/json")


def _read_body() -> bytes:
    body = request.get_data()
    # A chunked body is cut at the limit, and only a read beyond it raises the 413.
    request.stream.read(1)
    return body


def _read_query(schema: type[RequestSchema]) -> dict[str, Any]:
    """Return the query string. A `list[...]` field takes repeated keys: `kind=a&kind=b`."""
    values: dict[str, Any] = request.args.to_dict()
    for field in schema.model_fields.values():
        if field.alias and field.alias in values and get_origin(field.annotation) is list:
            values[field.alias] = request.args.getlist(field.alias)
    return values


class ApiBlueprint(Blueprint):
    """Routes take the options `status`, `is_public` (no session needed) and `max_body_bytes`.

    With `uses_generic_plans`, PostgreSQL plans each of the route's statements once, for all
    parameter values. It is for a statement that takes longer to plan than to run. The one plan can
    be a bad one, so check it with the benchmark.

    With `locks_session`, the account's deletion or suspension waits for the request, or else
    refuses it. It is for a route that creates what those remove. It must not lock the user.
    """

    def __init__(self, import_name: str, url_prefix: str = API_PREFIX) -> None:
        super().__init__(import_name.replace(".", "_"), import_name, url_prefix=url_prefix)

    def get(self, rule: str, **options: Any) -> Callable[[FunctionT], FunctionT]:
        return self.create_decorator("GET", rule, **options)

    def post(self, rule: str, **options: Any) -> Callable[[FunctionT], FunctionT]:
        return self.create_decorator("POST", rule, **options)

    def put(self, rule: str, **options: Any) -> Callable[[FunctionT], FunctionT]:
        return self.create_decorator("PUT", rule, **options)

    def patch(self, rule: str, **options: Any) -> Callable[[FunctionT], FunctionT]:
        return self.create_decorator("PATCH", rule, **options)

    def delete(self, rule: str, **options: Any) -> Callable[[FunctionT], FunctionT]:
        return self.create_decorator("DELETE", rule, **options)

    def create_decorator(
        self,
        method: str,
        rule: str,
        *,
        status: int = 200,
        is_public: bool = False,
        max_body_bytes: int = MAX_JSON_BYTES,
        uses_generic_plans: bool = False,
        locks_session: bool = False,
    ) -> Callable[[FunctionT], FunctionT]:
        def register_view(function: FunctionT) -> FunctionT:
            view = ApiView(
                function,
                status=status,
                is_public=is_public,
                max_body_bytes=max_body_bytes,
                uses_generic_plans=uses_generic_plans,
                locks_session=locks_session,
            )
            self.add_url_rule(rule, view_func=view, methods=[method])
            return function

        return register_view


def find_protected_view() -> ApiView | None:
    """Return the request's view if it needs a session."""
    view = current_app.view_functions.get(request.endpoint or "")
    if isinstance(view, ApiView) and not view.is_public and request.method != "OPTIONS":
        return view
    return None


def receive_body() -> None:
    """Call it before authentication, so that a slow sender holds no connection and no lock."""
    view = find_protected_view()
    if view and request.method != "GET" and "form" not in view.input_schemas:
        _read_body()
