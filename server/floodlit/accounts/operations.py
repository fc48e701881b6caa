"""Changes to an account. The caller locks the user and commits."""

from uuid import UUID

from sqlalchemy.exc import IntegrityError

from floodlit.accounts.codes import consume_code, delete_codes
from floodlit.accounts.models import CodePurpose, User
from floodlit.accounts.passwords import hash_password
from floodlit.accounts.revocation import revoke_all_sessions, revoke_other_sessions
from floodlit.accounts.schemas import EmailChange, HomeCity, PasswordChange, ProfileUpdate
from floodlit.accounts.sign_in import EmailTakenError, require_password
from floodlit.cities.models import City
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.errors import InvalidFieldError


def update_profile(user: User, update: ProfileUpdate) -> None:
    user.display_name = update.display_name or user.display_name
    user.position = update.position or user.position
    user.skill = update.skill or user.skill
    user.device_locale = update.device_locale or user.device_locale
    if "language" in update.model_fields_set:
        user.language = update.language
    if "home_city_id" in update.model_fields_set:
        set_home_city(user, update.home_city_id)


def set_home_city(user: User, city_id: int | None) -> None:
    if city_id is None:
        user.home_city = None
        return
    city = db.session.get(City, city_id)
    if city is None:
        raise InvalidFieldError("homeCityId", "not_found", f"homeCityId={city_id} does not exist")
    user.home_city = HomeCity.model_validate(city).model_dump()


def confirm_email(user: User, code: str) -> None:
    consume_code(user, CodePurpose.EMAIL_VERIFICATION, code)
    user.email_verified_at = get_current_time()


def replace_email(user: User, change: EmailChange) -> None:
    require_password(user, change.password)
    if change.email == user.email:
        return
    delete_codes(user)
    user.email = change.email
    user.email_verified_at = None
    try:
        db.session.flush()
    except IntegrityError:
        raise EmailTakenError from None


def replace_password(user: User, change: PasswordChange, current_session_id: UUID) -> None:
    require_password(user, change.current_password, field="currentPassword")
    user.password_hash = hash_password(change.new_password)
    revoke_other_sessions(user, current_session_id)


def suspend_user(user: User) -> None:
    user.suspended_at = user.suspended_at or get_current_time()
    revoke_all_sessions(user)


def erase_user(user: User) -> None:
    """Erase what identifies the user. The row stays for attendances and payment records."""
    revoke_all_sessions(user)
    delete_codes(user)
    user.email = None
    user.email_verified_at = None
    user.password_hash = None
    user.google_subject = None
    user.display_name = ""
    user.photo_url = None
    user.home_city = None
    user.deleted_at = get_current_time()
