"""Keeps photos in a directory, which `/dev/photos/` serves."""

from pathlib import Path

PHOTO_DIRECTORY = Path(__file__).parents[2] / "instance" / "photos"


class LocalPhotoStore:
    def __init__(self, directory: Path, base_url: str) -> None:
        self.directory = directory
        self.base_url = base_url

    def get_url(self, key: str) -> str:
        return f"{self.base_url}/{key}"

    def put_jpeg(self, key: str, content: bytes) -> None:
        path = self.directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)

    def delete_object(self, key: str) -> None:
        (self.directory / key).unlink(missing_ok=True)
