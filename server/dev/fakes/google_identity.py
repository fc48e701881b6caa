from floodlit.adapters.google_identity import GoogleAccount, InvalidGoogleTokenError


class FakeGoogleIdentity:
    """Reads the token as the Google account's address, which the browser preview sends."""

    def verify_token(self, id_token: str) -> GoogleAccount:
        if "@" not in id_token:
            raise InvalidGoogleTokenError("idToken is not an email address")
        return GoogleAccount(subject=f"subject-{id_token}", email=id_token)
