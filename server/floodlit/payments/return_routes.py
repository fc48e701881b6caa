from flask import Blueprint

from floodlit.payments.checkout import RETURN_PATH

# The app covers this page with the result as soon as its poll has one.
_BLANK_PAGE = '<!doctype html><title>Floodlit</title><body style="background:#1C1C22">'

blueprint = Blueprint("checkout_return", __name__)


@blueprint.get(RETURN_PATH)
def show_checkout_return() -> str:
    """Where the processor's form redirects. Its query is not trustworthy, so it is ignored."""
    return _BLANK_PAGE
