"""Single-use codes, sent by mail."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete

from floodlit.accounts.mail import send_mail
from floodlit.accounts.models import AccountCode, CodePurpose, User
from floodlit.accounts.translations import get_user_locale, load_translations
from floodlit.adapters import get_adapters
from floodlit.adapters.mail import MailError
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.errors import InvalidFieldError, UnavailableError
from floodlit.core.settings import get_settings

CODE_DIGIT_COUNT = 6
CODE_LIFETIME_MINUTES = 15
MAX_FAILED_ATTEMPT_COUNT = 5


def require_mailer() -> None:
    if get_adapters().mailer is None:
        raise UnavailableError("mail_disabled", "MAIL_SERVER is not configured")


def _hash_code(user: User, code: str) -> str:
    """Bind the code to the address that it was sent to. Keyed, since six digits are guessable."""
    secret_key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(secret_key, f"{user.email}:{code}".encode(), "sha256").hexdigest()


def send_code(user: User, purpose: CodePurpose) -> None:
    """Replace the user's code and mail it. Commits first, so that SMTP holds no lock."""
    code = "".join(secrets.choice("0123456789") for _ in range(CODE_DIGIT_COUNT))
    account_code = AccountCode(
        user_id=user.id,
        purpose=purpose,
        code_hash=_hash_code(user, code),
        expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        failed_attempt_count=0,
    )
    db.session.merge(account_code)
    db.session.commit()

    texts = load_translations("floodlit.accounts", get_user_locale(user).language)[purpose]
    try:
        send_mail(
            user,
            subject=texts["subject"],
            text=texts["text"].format(minutes=CODE_LIFETIME_MINUTES),
            code=code,
            footer=texts["footer"],
        )
    except MailError as error:
        raise UnavailableError("mail_failed", str(error)) from error


def create_invalid_code_error() -> InvalidFieldError:
    return InvalidFieldError("code", "invalid_code", "code is wrong")


def consume_code(user: User, purpose: CodePurpose, code: str) -> None:
    """Delete the code if it matches. A mismatch is committed before the error is raised."""
    account_code = db.session.get(AccountCode, (user.id, purpose), with_for_update=True)
    if account_code is None:
        raise create_invalid_code_error()
    if account_code.expires_at <= get_current_time():
        raise InvalidFieldError(
            "code", "code_expired", f"code expired at {account_code.expires_at}"
        )
    if account_code.failed_attempt_count >= MAX_FAILED_ATTEMPT_COUNT:
        raise InvalidFieldError(
            "code", "code_locked", f"code reached max_failed_attempts={MAX_FAILED_ATTEMPT_COUNT}"
        )
    if not hmac.compare_digest(account_code.code_hash, _hash_code(user, code)):
        account_code.failed_attempt_count += 1
        db.session.commit()
        raise create_invalid_code_error()
    db.session.delete(account_code)


def delete_codes(user: User) -> None:
    db.session.execute(delete(AccountCode).where(AccountCode.user_id == user.id))
