from uuid import UUID

from tackboard.schemas import ResponseModel


class PhotoResponse(ResponseModel):
    photo_id: UUID
