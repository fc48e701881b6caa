"""Each limit, against a production worker that may allocate little more than it started with."""

import http.client
import json
import struct
import zlib
from io import BytesIO

import psutil
import pytest
import requests
from PIL import Image

from floodlit.accounts.authentication import create_session_token
from floodlit.core.database import db

MEGABYTE = 1024 * 1024
MEMORY_ALLOWANCE_BYTES = 100 * MEGABYTE


@pytest.fixture
def api_url(start_api_process, s3_settings, s3_store):
    api = start_api_process(
        S3_BUCKET=s3_store.bucket,
        S3_ENDPOINT_URL=s3_settings.s3_endpoint_url,
        S3_PUBLIC_URL=s3_settings.s3_public_url,
        S3_ACCESS_KEY_ID=s3_settings.s3_access_key_id,
        S3_SECRET_ACCESS_KEY=s3_settings.s3_secret_access_key.get_secret_value(),
    )
    for worker in psutil.Process(api.process.pid).children():
        if hasattr(worker, "rlimit"):  # Linux only.
            limit = worker.memory_info().data + MEMORY_ALLOWANCE_BYTES
            worker.rlimit(psutil.RLIMIT_DATA, (limit, limit))
    return api.url


@pytest.fixture
def headers(create_user):
    token = create_session_token(create_user())
    db.session.commit()
    return {"Authorization": f"Bearer {token}"}


def build_png_header(width, height):
    """Return a tiny PNG that declares this size."""
    content = BytesIO()
    Image.new("RGBA", (1, 1)).save(content, "PNG")
    png = content.getvalue()
    chunk = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + chunk + struct.pack(">I", zlib.crc32(chunk)) + png[33:]


@pytest.mark.parametrize(
    ("path", "content_type"),
    [("venues", "application/json"), ("photos", "multipart/form-data; boundary=a")],
)
def test_huge_body_is_refused_before_it_is_sent(api_url, headers, path, content_type):
    connection = http.client.HTTPConnection(api_url.removeprefix("http://"), timeout=20)
    body_headers = {"Content-Type": content_type, "Content-Length": str(1024 * MEGABYTE)}

    connection.request("POST", f"/api/v1/{path}", headers=headers | body_headers)

    assert json.load(connection.getresponse())["code"] == "body_too_large"


def test_chunked_body_past_the_limit_is_refused(api_url, headers):
    chunks = iter([b'{"name": "', b"a" * 70_000, b'"}'])

    response = requests.post(f"{api_url}/api/v1/venues", data=chunks, headers=headers, timeout=20)

    assert (response.status_code, response.json()["params"]) == (413, {"maxBytes": 65536})


def test_photo_past_50_megapixels_is_refused_without_decoding(api_url, headers):
    files = {"file": build_png_header(30_000, 30_000)}

    response = requests.post(f"{api_url}/api/v1/photos", files=files, headers=headers, timeout=20)

    assert response.json()["params"] == {"maxMegapixels": 50}


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_photo_of_50_megapixels_is_stored_within_the_workers_memory(api_url, headers, image_format):
    content = BytesIO()
    Image.new("RGB", (8160, 6120)).save(content, image_format)
    files = {"file": content.getvalue()}

    response = requests.post(f"{api_url}/api/v1/photos", files=files, headers=headers, timeout=120)

    assert response.status_code == 201


@pytest.mark.parametrize("field", ["limit", "radiusKm"])
def test_search_past_its_limit_names_the_limit(create_client, create_user, field):
    query = {"lat": 51.5, "lng": 0, field: 101}

    response = create_client(create_user()).get("/api/v1/timeslots", query_string=query)

    assert response.json["fieldErrors"][field]["params"] == {"le": 100}


def test_body_arrives_before_the_first_query(
    create_client, create_user, create_timeslot, statements
):
    client = create_client(create_user())
    path = f"/api/v1/timeslots/{create_timeslot().id}/attendance"
    query_counts = []

    class RecordingStream(BytesIO):
        def readinto(self, buffer):
            query_counts.append(len(statements))
            return super().readinto(buffer)

    statements.clear()
    response = client.put(
        path, input_stream=RecordingStream(b"{}"), content_type="application/json"
    )

    assert (response.status_code, set(query_counts)) == (200, {0})
