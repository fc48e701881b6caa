from flask import request

from floodlit.accounts.schemas import EmailRequest
from floodlit.core.rate_limits import limiter

PASSWORD_ATTEMPT_LIMIT = "10 per 15 minutes"
CODE_MAIL_LIMIT = "5/hour;10/day"
# Per route and client address: room for 60 players on one network.
ADDRESS_LIMIT = "200/minute;1000/hour"


def get_request_email() -> str:
    """Return the body's normalized email. Limits are checked after the body is validated."""
    return EmailRequest.model_validate_json(request.get_data()).email


limit_wrong_passwords = limiter.limit(
    PASSWORD_ATTEMPT_LIMIT,
    key_func=get_request_email,
    deduct_when=lambda response: response.status_code == 401,
)
limit_wrong_link_passwords = limiter.limit(
    PASSWORD_ATTEMPT_LIMIT, deduct_when=lambda response: response.status_code == 422
)
