from pydantic import ValidationError

from floodlit.core.schemas import Schema

ErrorParam = str | int | float | bool | None


class FieldError(Schema):
    code: str
    message: str
    params: dict[str, ErrorParam]


class ErrorResponse(Schema):
    code: str
    message: str
    params: dict[str, ErrorParam]
    field_errors: dict[str, FieldError]


class ApiError(Exception):
    """A refusal. `message` is for programmers; the app translates `code` with `params`."""

    status = 400

    def __init__(self, code: str, message: str, **params: ErrorParam) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.params = params
        self.field_errors: dict[str, FieldError] = {}

    def to_schema(self) -> ErrorResponse:
        return ErrorResponse(
            code=self.code, message=self.message, params=self.params, field_errors=self.field_errors
        )


class UnauthorizedError(ApiError):
    """The session is missing or revoked. The app signs out."""

    status = 401


class ForbiddenError(ApiError):
    status = 403


class NotFoundError(ApiError):
    status = 404


class ConflictError(ApiError):
    status = 409


class TooLargeError(ApiError):
    status = 413


class UnprocessableError(ApiError):
    status = 422


class TooManyRequestsError(ApiError):
    status = 429


class UnavailableError(ApiError):
    status = 503


class InvalidFieldError(UnprocessableError):
    """A refusal that the app shows under the form field `field` (camelCase)."""

    def __init__(self, field: str, code: str, message: str, **params: ErrorParam) -> None:
        super().__init__(code, message, **params)
        self.field_errors = {field: FieldError(code=code, message=message, params=params)}


def convert_validation_error(error: ValidationError) -> UnprocessableError:
    """Return an error with one entry per invalid field, coded with pydantic's error type."""
    field_errors = {
        ".".join(map(str, detail["loc"])) or "body": FieldError(
            code=detail["type"],
            message=detail["msg"],
            params={
                name: value if isinstance(value, int | float) else str(value)
                for name, value in detail.get("ctx", {}).items()
            },
        )
        for detail in error.errors(include_input=False, include_url=False)
    }
    summary = "; ".join(f"{field}: {detail.message}" for field, detail in field_errors.items())
    converted_error = UnprocessableError("validation_failed", summary)
    converted_error.field_errors = field_errors
    return converted_error
