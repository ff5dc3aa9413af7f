"""The API's error codes, exception classes and response body."""

from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field

from tackboard.core.conflicts import BookingConflict
from tackboard.core.schemas import ResponseModel

ErrorCode = Literal[
    "barn_expired",
    "billing_unavailable",
    "body_too_large",
    "booking_cancelled",
    "booking_conflict",
    "booking_started",
    "email_required",
    "forbidden",
    "id_in_use",
    "inside_notice_period",
    "internal_error",
    "invalid_join_code",
    "invalid_sign_in_code",
    "invalid_state",
    "invalid_token",
    "limit_reached",
    "member_expired",
    "method_not_allowed",
    "not_found",
    "account_deleted",
    "profile_deleted",
    "rate_limited",
    "service_unavailable",
    "validation_failed",
]

# Narrows an error code to a cause that the app can explain.
RefusalReason = Literal[
    "delegate_limit_reached",
    "delegate_revoked",
    "holder_required",
    "member_left",
    "not_own_booking",
    "not_own_horse",
    "too_many_applicants",
    "too_many_barns",
    "too_many_bookings",
    "too_many_horses",
    "trainer_not_assigned",
    "unusable_photo",
    "wrong_lesson_length",
]
OptionalRefusalReason = Annotated[
    RefusalReason | None, Field(exclude_if=lambda value: value is None)
]

STATUS_CODES: dict[ErrorCode, int] = {
    "invalid_sign_in_code": 401,
    "invalid_token": 401,
    "barn_expired": 403,
    "billing_unavailable": 403,
    "email_required": 403,
    "forbidden": 403,
    "member_expired": 403,
    "invalid_join_code": 404,
    "not_found": 404,
    "method_not_allowed": 405,
    "booking_cancelled": 409,
    "booking_conflict": 409,
    "booking_started": 409,
    "id_in_use": 409,
    "inside_notice_period": 409,
    "invalid_state": 409,
    "limit_reached": 409,
    "account_deleted": 410,
    "profile_deleted": 410,
    "body_too_large": 413,
    "validation_failed": 422,
    "rate_limited": 429,
    "internal_error": 500,
    "service_unavailable": 503,
}


class FieldError(ResponseModel):
    """One invalid value; `field` is its dotted path, such as `mutations.2.payload.name`."""

    field: str
    message: str


class ErrorResponse(ResponseModel):
    code: ErrorCode
    reason: OptionalRefusalReason = None
    message: str
    field_errors: list[FieldError] = []
    conflicts: list[BookingConflict] = []


class ApiError(Exception):
    """A refusal that becomes an error response, or the result of a rejected mutation."""

    def __init__(self, code: ErrorCode, message: str, reason: RefusalReason | None = None) -> None:
        super().__init__(message)
        self.body = ErrorResponse(code=code, reason=reason, message=message)
        self.headers: dict[str, str] = {}


class NotFoundError(ApiError):
    def __init__(self, model: type[object], row_id: UUID) -> None:
        super().__init__("not_found", f"{model.__name__} {row_id} does not exist")


class InvalidFieldError(ApiError):
    def __init__(self, field: str, message: str, reason: RefusalReason | None = None) -> None:
        super().__init__("validation_failed", message, reason)
        self.body.field_errors = [FieldError(field=field, message=message)]


class BookingConflictError(ApiError):
    def __init__(self, conflicts: list[BookingConflict]) -> None:
        super().__init__("booking_conflict", f"the rule check found {len(conflicts)} conflict(s)")
        self.body.conflicts = conflicts


class LimitReachedError(ApiError):
    def __init__(self, model: type[object], max_count: int, reason: RefusalReason | None) -> None:
        message = f"the limit of {max_count} {model.__name__} records would be exceeded"
        super().__init__("limit_reached", message, reason)


class RateLimitedError(ApiError):
    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__("rate_limited", f"rate limit exceeded; retry in {retry_after_seconds} s")
        self.headers["Retry-After"] = str(retry_after_seconds)


def declare_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Build a route's `responses` argument."""
    return {status_code: {"model": ErrorResponse} for status_code in status_codes}
