"""The API's error codes, their HTTP statuses, and the exception that carries them."""

from dataclasses import dataclass
from datetime import datetime

from django.db import models


class ErrorCode(models.TextChoices):
    INVALID_INPUT = "invalid_input"
    MALFORMED_REQUEST = "malformed_request"
    INVALID_CODE = "invalid_code"
    INVALID_CREDENTIALS = "invalid_credentials"
    NOT_AUTHENTICATED = "not_authenticated"
    FORBIDDEN = "forbidden"
    MUTED = "muted"
    PROFILE_INCOMPLETE = "profile_incomplete"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    NOT_ACCEPTABLE = "not_acceptable"
    DISPLAY_NAME_TAKEN = "display_name_taken"
    POST_REMOVED = "post_removed"
    BODY_TOO_LARGE = "body_too_large"
    UNSUPPORTED_MEDIA_TYPE = "unsupported_media_type"
    RATE_LIMITED = "rate_limited"
    SERVER_ERROR = "server_error"
    MAIL_UNAVAILABLE = "mail_unavailable"
    SERVICE_UNAVAILABLE = "service_unavailable"


STATUS_BY_CODE = {
    ErrorCode.INVALID_INPUT: 400,
    ErrorCode.MALFORMED_REQUEST: 400,
    ErrorCode.INVALID_CODE: 400,
    ErrorCode.INVALID_CREDENTIALS: 400,
    ErrorCode.NOT_AUTHENTICATED: 401,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.MUTED: 403,
    ErrorCode.PROFILE_INCOMPLETE: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.NOT_ACCEPTABLE: 406,
    ErrorCode.DISPLAY_NAME_TAKEN: 409,
    ErrorCode.POST_REMOVED: 409,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE: 415,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.SERVER_ERROR: 500,
    ErrorCode.MAIL_UNAVAILABLE: 503,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


@dataclass(frozen=True)
class FieldError:
    field: str
    code: str
    message: str


@dataclass(eq=False)
class ApiError(Exception):
    code: ErrorCode
    message: str
    field_errors: list[FieldError] | None = None
    muted_until: datetime | None = None
    retry_after_s: int | None = None

    def __str__(self) -> str:
        return self.message
