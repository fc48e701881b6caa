from flask import request

from floodlit.accounts.authentication import create_session_token, get_current_session_id
from floodlit.accounts.codes import require_mailer, send_code
from floodlit.accounts.models import CodePurpose, Language, User
from floodlit.accounts.queries import lock_matching_user
from floodlit.accounts.rate_limits import (
    ADDRESS_LIMIT,
    CODE_MAIL_LIMIT,
    get_request_email,
    limit_wrong_link_passwords,
    limit_wrong_passwords,
)
from floodlit.accounts.revocation import revoke_session
from floodlit.accounts.schemas import (
    AuthSession,
    Credentials,
    EmailRequest,
    GoogleCredentials,
    Me,
    PasswordReset,
    Registration,
)
from floodlit.accounts.sign_in import (
    authenticate_google_account,
    authenticate_password,
    authenticate_reset_code,
    register_user,
    verify_google_token,
)
from floodlit.core.errors import ForbiddenError
from floodlit.core.rate_limits import limiter
from floodlit.core.routing import ApiBlueprint

blueprint = ApiBlueprint(__name__)


def get_request_language() -> str:
    return request.accept_languages.best_match(list(Language), default=Language.EN)


def open_session(user: User) -> AuthSession:
    if user.suspended_at:
        raise ForbiddenError("account_suspended", f"user_id={user.id} is suspended")
    return AuthSession(token=create_session_token(user), user=Me.model_validate(user))


@blueprint.post("/auth/register", status=201, is_public=True)
@limiter.limit(ADDRESS_LIMIT)
def register_account(body: Registration) -> AuthSession:
    return open_session(register_user(body.email, body.password, get_request_language()))


@blueprint.post("/auth/login", is_public=True)
@limiter.limit(ADDRESS_LIMIT)
@limit_wrong_passwords
def sign_in(body: Credentials) -> AuthSession:
    return open_session(authenticate_password(body.email, body.password))


@blueprint.post("/auth/google", is_public=True)
@limiter.limit(ADDRESS_LIMIT)
@limit_wrong_link_passwords
def sign_in_with_google(body: GoogleCredentials) -> AuthSession:
    """Answer 409 `password_required` when the email has a password account; repeat with it."""
    account = verify_google_token(body.id_token)
    user = authenticate_google_account(account, body.password, get_request_language())
    return open_session(user)


@blueprint.post("/auth/password-reset/code", is_public=True)
@limiter.limit(ADDRESS_LIMIT)
@limiter.limit(CODE_MAIL_LIMIT, key_func=get_request_email)
def send_password_reset_code(body: EmailRequest) -> None:
    """Answer 204 whether or not the email has an account."""
    require_mailer()
    if user := lock_matching_user(User.email == body.email):
        send_code(user, CodePurpose.PASSWORD_RESET)


@blueprint.post("/auth/password-reset", is_public=True)
@limiter.limit(ADDRESS_LIMIT)
def reset_password(body: PasswordReset) -> AuthSession:
    return open_session(authenticate_reset_code(body.email, body.code, body.password))


@blueprint.post("/auth/logout")
def sign_out() -> None:
    revoke_session(get_current_session_id())
