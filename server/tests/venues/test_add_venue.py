import pytest

from floodlit.venues.models import VenueStatus
from floodlit.venues.schemas import MAX_PHOTO_COUNT

FIELDS = {
    "name": "Campo Nuevo",
    "lat": 40.41,
    "lng": -3.69,
    "surface": "futsal",
    "lit": True,
    "paid": False,
}


@pytest.fixture
def creator(create_user):
    return create_user()


@pytest.fixture
def add_venue(create_client, creator):
    return lambda **fields: create_client(creator).post("/api/v1/venues", json=FIELDS | fields)


@pytest.fixture
def add_photos(create_client, upload_photo):
    def add(venue, user, count=1):
        body = {"photoIds": [upload_photo(user).json["id"] for _ in range(count)]}
        return create_client(user).post(f"/api/v1/venues/{venue.id}/photos", json=body)

    return add


def test_new_venue_is_pending(add_venue):
    response = add_venue()

    assert (response.status_code, response.json["status"]) == (201, "pending")


def test_zone_currency_and_city_follow_from_location(add_venue):
    venue = add_venue().json

    assert (venue["timeZone"], venue["currency"], venue["cityName"]) == (
        "Europe/Madrid",
        "EUR",
        "Madrid",
    )


def test_name_whitespace_is_collapsed(add_venue):
    assert add_venue(name="  Campo \n Nuevo ").json["name"] == "Campo Nuevo"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " ab "),
        ("name", "x" * 81),
        ("name", "a\x00bc"),
        ("lat", 91),
        ("surface", None),
        ("lit", None),
    ],
)
def test_invalid_field_is_named(add_venue, field, value):
    assert list(add_venue(**{field: value}).json["fieldErrors"]) == [field]


def test_photos_keep_their_order_and_first_is_cover(add_venue, upload_photo, creator):
    photos = [upload_photo(creator).json for _ in range(3)][::-1]

    venue = add_venue(photoIds=[photo["id"] for photo in photos]).json

    assert (venue["photos"], venue["thumbnailUrl"]) == (photos, photos[0]["thumbnailUrl"])


def test_photo_past_limit_is_refused(create_venue, creator, add_photos):
    venue = create_venue(managers=[creator])
    add_photos(venue, creator, MAX_PHOTO_COUNT)

    assert add_photos(venue, creator).json["code"] == "too_many_photos"


@pytest.mark.parametrize(
    ("status", "expected_status_code"), [(VenueStatus.PENDING, 204), (VenueStatus.APPROVED, 403)]
)
def test_creator_adds_photos_only_before_review(
    create_venue, creator, add_photos, status, expected_status_code
):
    venue = create_venue(status=status, created_by_id=creator.id)

    assert add_photos(venue, creator).status_code == expected_status_code


def test_removing_cover_promotes_next_photo(add_venue, upload_photo, creator, create_client):
    cover, second = (upload_photo(creator).json for _ in range(2))
    path = f"/api/v1/venues/{add_venue(photoIds=[cover['id'], second['id']]).json['id']}"
    client = create_client(creator)

    client.delete(f"{path}/photos/{cover['id']}")

    assert client.get(path).json["thumbnailUrl"] == second["thumbnailUrl"]
