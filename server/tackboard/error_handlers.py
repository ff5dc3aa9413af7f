"""Conversion of exceptions to `ErrorResponse` bodies."""

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse

from tackboard.errors import STATUS_CODES, ApiError, FieldError


def build_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(
        error.body.model_dump(mode="json"), STATUS_CODES[error.body.code], error.headers
    )


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, validation_error: RequestValidationError
    ) -> JSONResponse:
        error = ApiError("validation_failed", "the request has invalid fields; see fieldErrors")
        # The first element of `loc` is the request part: body, query, path or header.
        error.body.field_errors = [
            FieldError(field=".".join(map(str, detail["loc"][1:])), message=detail["msg"])
            for detail in validation_error.errors()
        ]
        return build_error_response(error)
