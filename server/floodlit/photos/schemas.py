from uuid import UUID

from flask_openapi3.models.file import FileStorage
from pydantic import field_validator
from pydantic_core import PydanticCustomError

from floodlit.core.schemas import RequestSchema, Schema


class PhotoUpload(RequestSchema):
    file: FileStorage

    @field_validator("file")
    @classmethod
    def reject_text_part(cls, file: object) -> object:
        if isinstance(file, str):
            raise PydanticCustomError("file_required", "Input should be a file part")
        return file


class UploadedPhoto(Schema):
    id: UUID
    url: str
    thumbnail_url: str


class ProfilePhotoUpdate(RequestSchema):
    photo_id: UUID
