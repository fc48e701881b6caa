"""The ways to prove who a user is. Each returns the user, locked, for a new session."""

from sqlalchemy.dialects.postgresql import insert

from floodlit.accounts.codes import consume_code, create_invalid_code_error
from floodlit.accounts.models import CodePurpose, User
from floodlit.accounts.passwords import hash_password, is_password_correct
from floodlit.accounts.queries import lock_matching_user
from floodlit.accounts.revocation import revoke_all_sessions
from floodlit.adapters import get_adapters
from floodlit.adapters.google_identity import (
    GoogleAccount,
    GoogleUnavailableError,
    InvalidGoogleTokenError,
)
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.errors import (
    ConflictError,
    InvalidFieldError,
    UnauthorizedError,
    UnavailableError,
)


class EmailTakenError(InvalidFieldError):
    status = 409

    def __init__(self) -> None:
        super().__init__("email", "email_taken", "email belongs to another account")


def require_password(user: User, password: str, field: str = "password") -> None:
    if not is_password_correct(user.password_hash, password):
        raise InvalidFieldError(field, "wrong_password", f"{field} is wrong")


def _insert_user(**values: object) -> User:
    user = db.session.scalar(insert(User).values(values).on_conflict_do_nothing().returning(User))
    if user is None:
        raise EmailTakenError
    return user


def register_user(email: str, password: str, device_locale: str) -> User:
    password_hash = hash_password(password)
    return _insert_user(email=email, password_hash=password_hash, device_locale=device_locale)


def authenticate_password(email: str, password: str) -> User:
    user = lock_matching_user(User.email == email)
    is_correct = is_password_correct(user.password_hash if user else None, password)
    if user is None or not is_correct:
        raise UnauthorizedError("invalid_credentials", "email or password is wrong")
    return user


def verify_google_token(id_token: str) -> GoogleAccount:
    google_identity = get_adapters().google_identity
    if google_identity is None:
        raise UnavailableError("google_unavailable", "GOOGLE_CLIENT_ID is not configured")
    try:
        return google_identity.verify_token(id_token)
    except InvalidGoogleTokenError as error:
        raise UnauthorizedError("invalid_google_token", str(error)) from error
    except GoogleUnavailableError as error:
        raise UnavailableError("google_unavailable", str(error)) from error


def authenticate_google_account(
    account: GoogleAccount, password: str | None, device_locale: str
) -> User:
    """Find the user by Google's subject, or create one. Linking by email needs the password."""
    if user := lock_matching_user(User.google_subject == account.subject):
        return user

    email = account.email.lower()
    user = lock_matching_user(User.email == email)
    if user is None:
        return _insert_user(
            email=email,
            email_verified_at=get_current_time(),
            google_subject=account.subject,
            device_locale=device_locale,
        )
    if user.google_subject:
        raise EmailTakenError
    if password is None:
        raise ConflictError("password_required", "email belongs to a password account", email=email)
    require_password(user, password)
    user.google_subject = account.subject
    user.email_verified_at = get_current_time()
    return user


def authenticate_reset_code(email: str, code: str, new_password: str) -> User:
    """Set the new password and revoke every session. The code also proves the address."""
    user = lock_matching_user(User.email == email)
    if user is None:
        raise create_invalid_code_error()
    consume_code(user, CodePurpose.PASSWORD_RESET, code)
    if not user.is_email_verified:
        # Whoever linked Google never proved that they own this address.
        user.google_subject = None
    user.password_hash = hash_password(new_password)
    user.email_verified_at = get_current_time()
    revoke_all_sessions(user)
    return user
