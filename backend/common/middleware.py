from collections.abc import Callable
from http import HTTPStatus

from django.http import HttpRequest, HttpResponseBase
from starlette.datastructures import MutableHeaders
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.responses import JSONResponse
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from common.errors import ErrorCode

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
            body = {
                "code": ErrorCode.BODY_TOO_LARGE,
                "message": f"The request body exceeds {max_bytes} bytes.",
            }
            await JSONResponse(body, HTTPStatus.REQUEST_ENTITY_TOO_LARGE)(scope, receive, send)

    return handle_request
