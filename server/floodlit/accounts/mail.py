"""The one layout of every mail, as plain text and as HTML."""

from typing import NamedTuple

from jinja2 import Environment, PackageLoader

from floodlit.accounts.models import User
from floodlit.accounts.translations import get_user_locale
from floodlit.adapters import get_adapters
from floodlit.adapters.mail import MailMessage

_templates = Environment(loader=PackageLoader("floodlit.accounts"), autoescape=True)


class MailLink(NamedTuple):
    label: str
    url: str


def send_mail(
    user: User,
    *,
    subject: str,
    text: str,
    footer: str,
    code: str | None = None,
    link: MailLink | None = None,
) -> None:
    """Send now, or raise MailError. Does nothing without a mailer or an address."""
    mailer = get_adapters().mailer
    if mailer is None or user.email is None:
        return
    # A line break in a user's text would end the header.
    subject = " ".join(subject.split())
    paragraphs = [text, code, link and f"{link.label}: {link.url}", footer]
    html = _templates.get_template("mail.html").render(
        language=get_user_locale(user).language,
        subject=subject,
        text=text,
        code=code,
        link=link,
        footer=footer,
    )
    mailer.send(MailMessage(user.email, subject, "\n\n".join(filter(None, paragraphs)), html))
