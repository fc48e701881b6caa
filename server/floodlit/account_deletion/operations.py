from floodlit.accounts.models import User
from floodlit.accounts.operations import erase_user


def delete_account(user: User) -> None:
    erase_user(user)
