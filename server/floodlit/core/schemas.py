from dataclasses import dataclass
from datetime import UTC, date, datetime
from typing import Annotated, Any, Generic, TypeVar

import orjson
from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, field_validator
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

# The bounds keep date arithmetic and time zone conversion from overflowing.
Instant = Annotated[
    AwareDatetime,
    Field(ge=datetime(2000, 1, 1, tzinfo=UTC), le=datetime(2100, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda value: value.astimezone(UTC)),
]
CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2100, 1, 1))]


class Schema(BaseModel):
    """A response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


SchemaT = TypeVar("SchemaT", bound=Schema)


@dataclass(frozen=True)
class Unvalidated(Generic[SchemaT]):
    """A response body that already has the camelCase keys of SchemaT, and no others.

    It is for the largest reads, where validation costs as much as the query. A test must compare
    the body with its schema.
    """

    body: dict[str, Any]

    def model_dump_json(self) -> str:
        return orjson.dumps(self.body, option=orjson.OPT_UTC_Z).decode()


class RequestSchema(Schema):
    """A request body, query string or socket payload. Strings are trimmed."""

    model_config = ConfigDict(
        str_strip_whitespace=True, allow_inf_nan=False, hide_input_in_errors=True
    )

    @field_validator("*")
    @classmethod
    def reject_nul_character(cls, value: Any) -> Any:
        items = value if isinstance(value, list) else [value]
        if any(isinstance(item, str) and "\x00" in item for item in items):
            raise PydanticCustomError("invalid_character", "String must not contain NUL")
        return value
