from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from floodlit.accounts.models import AuthProvider, Language, Position, Role
from floodlit.core.schemas import RequestSchema, Schema

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128


def normalize_email(email: str) -> str:
    try:
        return validate_email(email.strip().lower(), check_deliverability=False).normalized
    except EmailNotValidError:
        raise PydanticCustomError("invalid_email", "Input should be an email address") from None


def require_ascii_local_part(email: str) -> str:
    """The mailer cannot send to any other address, so its owner could not reset their password."""
    if not email.rpartition("@")[0].isascii():
        raise PydanticCustomError("invalid_email", "The part before the @ should be ASCII")
    return email


def normalize_display_name(name: str) -> str:
    if not any(character.isalnum() for character in name):
        raise PydanticCustomError("invalid_name", "Name should contain a letter or a digit")
    return " ".join(name.split())


Email = Annotated[str, Field(max_length=254), AfterValidator(normalize_email)]
NewEmail = Annotated[Email, AfterValidator(require_ascii_local_part)]
Password = Annotated[
    str, StringConstraints(strip_whitespace=False, min_length=1, max_length=MAX_PASSWORD_LENGTH)
]
NewPassword = Annotated[
    str,
    StringConstraints(
        strip_whitespace=False, min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH
    ),
]
# Spaces and hyphens are accepted because people copy a code as "123 456".
Code = Annotated[
    str,
    Field(min_length=1, max_length=20),
    AfterValidator(lambda code: "".join(code.replace("-", " ").split())),
]
DisplayName = Annotated[
    str, Field(min_length=1, max_length=40), AfterValidator(normalize_display_name)
]
Skill = Annotated[int, Field(ge=1, le=5)]
DeviceLocale = Annotated[str, Field(pattern=r"^[a-z]{2,3}(-([A-Z]{2}|[0-9]{3}))?$")]


class PlayerSummary(Schema):
    """What other users see. A deleted user has an empty `displayName`."""

    id: UUID
    display_name: str
    photo_url: str | None
    position: Position
    skill: int


class HomeCity(Schema):
    id: int
    name: str
    lat: float
    lng: float


class Me(PlayerSummary):
    email: str
    role: Role
    auth_provider: AuthProvider
    has_password: bool
    is_email_verified: bool
    is_profile_complete: bool
    home_city: HomeCity | None
    language: Language | None = Field(description="Null follows the phone.")
    device_locale: str
    created_at: datetime


class ProfileUpdate(RequestSchema):
    """An absent field is unchanged. Null clears `homeCityId` and `language`."""

    display_name: DisplayName | None = None
    position: Position | None = None
    skill: Skill | None = None
    home_city_id: int | None = Field(default=None, ge=1, le=2**31 - 1)
    language: Language | None = None
    device_locale: DeviceLocale | None = None


class AuthSession(Schema):
    token: str
    user: Me


class Registration(RequestSchema):
    email: NewEmail
    password: NewPassword


class Credentials(RequestSchema):
    email: Email
    password: Password


class GoogleCredentials(RequestSchema):
    id_token: str = Field(min_length=1, max_length=8192)
    password: Password | None = Field(
        default=None, description="Links Google to the password account with the same email."
    )


class EmailRequest(RequestSchema):
    email: Email


class PasswordReset(RequestSchema):
    email: Email
    code: Code
    password: NewPassword


class EmailVerification(RequestSchema):
    code: Code


class PasswordChange(RequestSchema):
    current_password: Password
    new_password: NewPassword


class EmailChange(RequestSchema):
    email: NewEmail
    password: Password
