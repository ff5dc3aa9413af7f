from abc import abstractmethod
from uuid import UUID

from pydantic import AwareDatetime, Field, ValidationError, ValidatorFunctionWrapHandler

from tackboard.core.conflicts import BookingConflict
from tackboard.core.schemas import RequestModel
from tackboard.transactions.writes import ProfileWrite


class BaseMutation(RequestModel):
    """A queued change; each subclass adds its `type`, its `payload` and the service call."""

    id: UUID
    updated_at: AwareDatetime
    base_revision: int | None = Field(
        default=None,
        ge=0,
        description="The revision that the author had when they opened the form. Whoever wrote "
        "a value after it is notified if this mutation replaces the value.",
    )

    @abstractmethod
    def apply_payload(self, write: ProfileWrite) -> list[BookingConflict] | None:
        """Make the change; a mutation that creates bookings returns their conflicts."""


def omit_type_from_error_paths(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    """Report `payload.name`, the path in the JSON body, for Pydantic's `saveHorse.payload.name`."""
    try:
        return validate(value)
    except ValidationError as error:
        raise ValidationError.from_exception_data(
            error.title,
            [
                {
                    "type": detail["type"],
                    "loc": detail["loc"][1:],
                    "input": detail["input"],
                    "ctx": detail.get("ctx", {}),
                }
                for detail in error.errors()
            ],
        ) from error
