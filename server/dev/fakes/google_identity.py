from floodlit.adapters.google_identity import GoogleAccount, InvalidGoogleTokenError
from floodlit.core.settings import Settings


class FakeGoogleIdentity:
    """Reads the token as the Google account's address, which the browser preview sends."""

    def verify_token(self, id_token: str) -> GoogleAccount:
        if "@" not in id_token:
            raise InvalidGoogleTokenError("idToken is not an email address")
        return GoogleAccount(subject=f"subject-{id_token}", email=id_token)


def create_dev_google_identity(settings: Settings) -> FakeGoogleIdentity:
    return FakeGoogleIdentity()
