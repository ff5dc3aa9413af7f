"""Conversion of every failure to an `ErrorResponse` body."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from limits.errors import StorageError
from pydantic_core import ErrorDetails
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tackboard.core.errors import STATUS_CODES, ApiError, ErrorCode, FieldError

# The framework's other refusals are of a body that it cannot parse.
FRAMEWORK_ERROR_CODES: dict[int, ErrorCode] = {
    404: "not_found",
    405: "method_not_allowed",
    413: "body_too_large",
}

logger = logging.getLogger(__name__)


def build_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(
        error.body.model_dump(mode="json"), STATUS_CODES[error.body.code], error.headers
    )


def build_field_error(detail: ErrorDetails) -> FieldError:
    request_part, *path = map(str, detail["loc"])
    # The path of malformed JSON is a character offset.
    names_field = path and detail["type"] != "json_invalid"
    return FieldError(field=".".join(path) if names_field else request_part, message=detail["msg"])


class BodyLimitErrorMiddleware:
    """Replaces the plain-text 413 of Starlette's body limit, which bypasses exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_replaced = True
                max_bytes = scope[MAX_BODY_SIZE_SCOPE_KEY]
                error = ApiError("body_too_large", f"the body must be at most {max_bytes} bytes")
                await build_error_response(error)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self._app(scope, receive, send_or_replace)


def register_error_handlers(app: FastAPI) -> None:
    app.add_middleware(BodyLimitErrorMiddleware)

    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, validation_error: RequestValidationError
    ) -> JSONResponse:
        error = ApiError("validation_failed", "the request has invalid fields; see fieldErrors")
        error.body.field_errors = [
            build_field_error(detail) for detail in validation_error.errors()
        ]
        return build_error_response(error)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, exception: HTTPException) -> JSONResponse:
        code = FRAMEWORK_ERROR_CODES.get(exception.status_code, "validation_failed")
        error = ApiError(code, exception.detail)
        error.headers.update(exception.headers or {})
        return build_error_response(error)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
        logger.error("the database is unavailable: %s", error)
        return build_error_response(ApiError("service_unavailable", "the database is unavailable"))

    @app.exception_handler(StorageError)
    async def handle_rate_limiter_error(_request: Request, error: StorageError) -> JSONResponse:
        message = "the rate limiter is unavailable"
        logger.error("%s: %s", message, error.storage_error)
        return build_error_response(ApiError("service_unavailable", message))

    # Starlette raises the exception again after this response, so that uvicorn logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return build_error_response(ApiError("internal_error", "the request failed unexpectedly"))
