import pytest

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
def test_association_is_absent_without_settings(anonymous_client, path):
    assert anonymous_client.get(path).status_code == 404


def test_apple_association_covers_games_and_venues(anonymous_client, settings, monkeypatch):
    monkeypatch.setattr(settings, "ios_app_id", "TEAM123456.app.floodlit")

    (details,) = anonymous_client.get(APPLE_PATH).json["applinks"]["details"]

    assert details == {
        "appIDs": ["TEAM123456.app.floodlit"],
        "components": [{"/": "/games/*"}, {"/": "/venues/*"}],
    }


def test_android_association_names_package_and_certificate(anonymous_client, settings, monkeypatch):
    monkeypatch.setattr(settings, "android_package", "app.floodlit")
    monkeypatch.setattr(settings, "android_certificate_fingerprint", "ab:cd")

    (statement,) = anonymous_client.get(ANDROID_PATH).json

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "app.floodlit",
        "sha256_cert_fingerprints": ["AB:CD"],
    }
