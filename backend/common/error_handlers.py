"""Conversion of every failure into the API's one error shape."""

import logging
from collections.abc import Iterator

from django.core.exceptions import PermissionDenied
from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions

from common.errors import STATUS_BY_CODE, ApiError, ErrorCode, FieldError
from common.serializers import ApiErrorSerializer

logger = logging.getLogger(__name__)

CODE_BY_EXCEPTION_TYPE = {
    exceptions.ParseError: ErrorCode.MALFORMED_REQUEST,
    exceptions.NotAuthenticated: ErrorCode.NOT_AUTHENTICATED,
    exceptions.PermissionDenied: ErrorCode.FORBIDDEN,
    PermissionDenied: ErrorCode.FORBIDDEN,
    exceptions.NotFound: ErrorCode.NOT_FOUND,
    Http404: ErrorCode.NOT_FOUND,
    exceptions.MethodNotAllowed: ErrorCode.METHOD_NOT_ALLOWED,
    exceptions.NotAcceptable: ErrorCode.NOT_ACCEPTABLE,
    exceptions.UnsupportedMediaType: ErrorCode.UNSUPPORTED_MEDIA_TYPE,
}


def handle_exception(exception: Exception, context: object) -> JsonResponse | None:
    """DRF's exception handler. On None, Django logs the exception and calls handler500."""
    error = convert_exception(exception)
    return None if error is None else render_error(error)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_error(ApiError(ErrorCode.MALFORMED_REQUEST, "The request is malformed."))


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_error(ApiError(ErrorCode.NOT_FOUND, "No resource has this path."))


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return render_error(ApiError(ErrorCode.SERVER_ERROR, "The server failed unexpectedly."))


def convert_exception(exception: Exception) -> ApiError | None:
    if isinstance(exception, ApiError):
        return exception
    if isinstance(exception, exceptions.ValidationError):
        field_errors = list(flatten_field_errors(exception.detail))
        message = " ".join(f"{error.field}: {error.message}" for error in field_errors)
        return ApiError(ErrorCode.INVALID_INPUT, message, field_errors=field_errors)
    if isinstance(exception, exceptions.AuthenticationFailed):
        return ApiError(ErrorCode.NOT_AUTHENTICATED, "The token is invalid, expired or revoked.")
    if isinstance(exception, OperationalError | InterfaceError):
        logger.error("The database at DATABASE_URL is unavailable: %s", exception)
        return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable.")
    for exception_type, code in CODE_BY_EXCEPTION_TYPE.items():
        if isinstance(exception, exception_type):
            return ApiError(code, str(exception))
    return None


def flatten_field_errors(detail: object, path: tuple[str, ...] = ()) -> Iterator[FieldError]:
    if isinstance(detail, dict):
        for name, nested_detail in detail.items():
            yield from flatten_field_errors(nested_detail, (*path, str(name)))
    elif isinstance(detail, list):
        for nested_detail in detail:
            yield from flatten_field_errors(nested_detail, path)
    elif isinstance(detail, exceptions.ErrorDetail):
        yield FieldError(field=".".join(path), code=detail.code or "invalid", message=str(detail))


def render_error(error: ApiError) -> JsonResponse:
    body = {
        key: value for key, value in ApiErrorSerializer(error).data.items() if value is not None
    }
    response = JsonResponse(body, status=STATUS_BY_CODE[error.code])
    if error.code == ErrorCode.NOT_AUTHENTICATED:
        response["WWW-Authenticate"] = "Bearer"
    if error.retry_after_s is not None:
        response["Retry-After"] = error.retry_after_s
    return response
