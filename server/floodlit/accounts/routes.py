from floodlit.accounts.authentication import (
    get_current_session_id,
    get_current_user,
    lock_current_user,
)
from floodlit.accounts.codes import require_mailer, send_code
from floodlit.accounts.models import CodePurpose
from floodlit.accounts.operations import (
    confirm_email,
    replace_email,
    replace_password,
    update_profile,
)
from floodlit.accounts.rate_limits import CODE_MAIL_LIMIT, PASSWORD_ATTEMPT_LIMIT
from floodlit.accounts.schemas import (
    EmailChange,
    EmailVerification,
    Me,
    PasswordChange,
    ProfileUpdate,
)
from floodlit.core.rate_limits import limiter
from floodlit.core.routing import ApiBlueprint

blueprint = ApiBlueprint(__name__)


@blueprint.get("/me")
def get_me() -> Me:
    return Me.model_validate(get_current_user())


@blueprint.patch("/me")
def update_me(body: ProfileUpdate) -> Me:
    user = lock_current_user()
    update_profile(user, body)
    return Me.model_validate(user)


@blueprint.put("/me/password")
@limiter.limit(PASSWORD_ATTEMPT_LIMIT)
def change_password(body: PasswordChange) -> None:
    """Revoke the account's other sessions."""
    replace_password(lock_current_user(), body, get_current_session_id())


@blueprint.put("/me/email")
@limiter.limit(PASSWORD_ATTEMPT_LIMIT)
def change_email(body: EmailChange) -> Me:
    user = lock_current_user()
    replace_email(user, body)
    return Me.model_validate(user)


@blueprint.post("/me/email-verification/code")
@limiter.limit(CODE_MAIL_LIMIT)
def send_email_verification_code() -> None:
    require_mailer()
    send_code(lock_current_user(), CodePurpose.EMAIL_VERIFICATION)


@blueprint.post("/me/email-verification")
def verify_email(body: EmailVerification) -> Me:
    user = lock_current_user()
    confirm_email(user, body.code)
    return Me.model_validate(user)
