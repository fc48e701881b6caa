import click
from flask.cli import AppGroup

from floodlit.accounts.models import Role, User
from floodlit.accounts.queries import lock_matching_user
from floodlit.core.database import db

cli = AppGroup("accounts", help="Manage accounts.")


def set_role(email: str, role: Role) -> None:
    user = lock_matching_user(User.email == email.strip().lower())
    if user is None:
        raise click.ClickException(f"No account has email={email!r}. Create it in the app first.")
    user.role = role
    db.session.commit()
    click.echo(f"{user.email} has role={role}.")


@cli.command("grant-moderator")
@click.argument("email")
def grant_moderator(email: str) -> None:
    """Make the account with EMAIL a moderator."""
    set_role(email, Role.MODERATOR)


@cli.command("revoke-moderator")
@click.argument("email")
def revoke_moderator(email: str) -> None:
    """Make the account with EMAIL a player."""
    set_role(email, Role.PLAYER)
