import asyncio
import logging
from collections.abc import Callable
from http import HTTPStatus

from django.http import HttpRequest, HttpResponseBase
from starlette.datastructures import MutableHeaders
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.responses import JSONResponse
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from common.errors import STATUS_BY_CODE, ErrorCode

logger = logging.getLogger(__name__)

RequestHandler = Callable[[HttpRequest], HttpResponseBase]


def prevent_caching(get_response: RequestHandler) -> RequestHandler:
    """Django middleware that keeps replies out of Android's HTTP disk cache."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        response = get_response(request)
        response.setdefault("Cache-Control", "no-store")
        return response

    return handle_request


def ignore_charset(application: ASGIApp) -> ASGIApp:
    """ASGI middleware that removes the parameters of Content-Type, as the API is UTF-8 only.

    Django decodes the query string with the request's charset, and fails on codecs such as hex.
    """

    async def handle_request(scope: Scope, receive: Receive, send: Send) -> None:
        headers = MutableHeaders(scope=scope)
        if content_type := headers.get("Content-Type"):
            headers["Content-Type"] = content_type.partition(";")[0]
        await application(scope, receive, send)

    return handle_request


def limit_body_size(application: ASGIApp, max_bytes: int) -> ASGIApp:
    """ASGI middleware that refuses an oversized body before Django buffers it.

    Starlette enforces the limit; its plain-text refusal is replaced by the API's error shape.
    """

    async def handle_request(scope: Scope, receive: Receive, send: Send) -> None:
        is_refused = False

        async def send_unless_refused(message: Message) -> None:
            nonlocal is_refused
            if message.get("status") == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
                is_refused = True
            if not is_refused:
                await send(message)

        limited_application = RequestBodyLimitMiddleware(application, max_bytes)
        await limited_application(scope, receive, send_unless_refused)
        if is_refused:
            message = f"The request body exceeds {max_bytes} bytes."
            await build_error_response(ErrorCode.BODY_TOO_LARGE, message)(scope, receive, send)

    return handle_request


def limit_response_time(application: ASGIApp, timeout_s: float) -> ASGIApp:
    """ASGI middleware that answers 503 if no response has started after `timeout_s`.

    psycopg has no read timeout, and the SMTP timeout applies to each command. The view's thread
    cannot be interrupted, so it runs to its end and its response is discarded.
    """

    async def handle_request(scope: Scope, receive: Receive, send: Send) -> None:
        is_timed_out = False

        async def send_error_after_timeout() -> None:
            nonlocal is_timed_out
            await asyncio.sleep(timeout_s)
            is_timed_out = True
            logger.error("%s %r timed out after %s s.", scope["method"], scope["path"], timeout_s)
            message = f"The request timed out after {timeout_s} s."
            await build_error_response(ErrorCode.SERVICE_UNAVAILABLE, message)(scope, receive, send)

        async def send_unless_timed_out(message: Message) -> None:
            if not is_timed_out:
                timeout_task.cancel()
                await send(message)

        timeout_task = asyncio.create_task(send_error_after_timeout())
        try:
            await application(scope, receive, send_unless_timed_out)
        finally:
            timeout_task.cancel()

    return handle_request


def build_error_response(code: ErrorCode, message: str) -> JSONResponse:
    return JSONResponse({"code": code, "message": message}, STATUS_BY_CODE[code])
