from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Response, UploadFile

from tackboard.core.collaborators import CollaboratorsDependency
from tackboard.core.errors import declare_errors
from tackboard.core.schemas import ResponseModel
from tackboard.credentials import (
    BearerDependency,
    ProfileCredentials,
    read_auth_session_id,
)
from tackboard.photos import service
from tackboard.photos.targets import CoverPhotoTarget, HorsePhotoTarget

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
# A replacement gets a new id, so the content of an id never changes.
PHOTO_HEADERS = {
    "Cache-Control": "private, max-age=31536000, immutable",
    "Vary": "Authorization, X-Profile-Id",
    "X-Content-Type-Options": "nosniff",
}

PhotoEditorDependency = Annotated[service.PhotoEditor, Depends()]

router = APIRouter(tags=["photos"], responses=declare_errors(401, 403, 404, 410, 422))


class PhotoResponse(ResponseModel):
    photo_id: UUID


async def read_optional_credentials(
    collaborators: CollaboratorsDependency,
    bearer: BearerDependency,
    x_profile_id: Annotated[UUID | None, Header()] = None,
) -> ProfileCredentials | None:
    if bearer is None or x_profile_id is None:
        return None
    return ProfileCredentials(await read_auth_session_id(collaborators, bearer), x_profile_id)


@router.put("/horses/{horse_id}/photo", max_body_size=MAX_UPLOAD_BYTES)
async def upload_horse_photo(
    editor: PhotoEditorDependency, horse_id: UUID, file: UploadFile
) -> PhotoResponse:
    return PhotoResponse(photo_id=await editor.upload_photo(HorsePhotoTarget(horse_id), file.file))


@router.delete("/horses/{horse_id}/photo", status_code=204)
async def delete_horse_photo(editor: PhotoEditorDependency, horse_id: UUID) -> None:
    await editor.delete_photo(HorsePhotoTarget(horse_id))


@router.put("/barn/cover-photo", max_body_size=MAX_UPLOAD_BYTES)
async def upload_cover_photo(editor: PhotoEditorDependency, file: UploadFile) -> PhotoResponse:
    return PhotoResponse(photo_id=await editor.upload_photo(CoverPhotoTarget(), file.file))


@router.delete("/barn/cover-photo", status_code=204)
async def delete_cover_photo(editor: PhotoEditorDependency) -> None:
    await editor.delete_photo(CoverPhotoTarget())


@router.get(
    "/photos/{photo_id}", response_class=Response, responses={200: {"content": {"image/jpeg": {}}}}
)
async def get_photo(
    collaborators: CollaboratorsDependency,
    credentials: Annotated[ProfileCredentials | None, Depends(read_optional_credentials)],
    photo_id: UUID,
) -> Response:
    """A listed barn's cover photo is public; every other photo needs credentials."""
    content = await service.read_photo(collaborators, credentials, photo_id)
    return Response(content, media_type="image/jpeg", headers=PHOTO_HEADERS)
