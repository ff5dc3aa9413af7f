from fastapi import Response

from tackboard.core.schemas import ResponseModel


def encode_response(body: ResponseModel, status_code: int = 200) -> Response:
    """Encode `body` on the endpoint's thread.

    FastAPI would validate it again on another thread, then encode it on the event loop, where a
    large body delays every socket.
    """
    return Response(body.model_dump_json(), status_code, media_type="application/json")
