import type { BookingConflict, ErrorResponse, FieldError } from "@/types/api.generated";

/** The failures that the phone itself detects. */
type DeviceErrorCode = "network_unreachable" | "photo_unreadable" | "secure_store_failed";
export type ApiErrorCode = ErrorResponse["code"] | DeviceErrorCode;

interface ApiErrorDetails extends Partial<
  Pick<ErrorResponse, "reason" | "fieldErrors" | "conflicts">
> {
  code: ApiErrorCode;
  message: string;
}

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly reason?: ErrorResponse["reason"];
  readonly fieldErrors: FieldError[];
  readonly conflicts: BookingConflict[];

  constructor({ code, reason, message, fieldErrors = [], conflicts = [] }: ApiErrorDetails) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.reason = reason;
    this.fieldErrors = fieldErrors;
    this.conflicts = conflicts;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True if the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(
    error,
    "network_unreachable",
    "service_unavailable",
    "internal_error",
    "rate_limited",
  );
}
